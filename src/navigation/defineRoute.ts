import type { ComponentType } from 'react';

import type { FrameOptions } from '../components/layout/ScreenFrame';
import { translate, type TranslationKey } from '../i18n/translate';

export interface HeaderOptions extends FrameOptions {
  title?: string;
}

export interface RouteDefinition<Params> {
  /** A function, so that a screen's module is evaluated only when the screen first opens. */
  getComponent(): ComponentType<{ route: { params: Params } }>;
  getHeader(params: Params): HeaderOptions;
}

/** Infers the route's params from the props of its screen. */
export function defineRoute<Params extends object | undefined = undefined>(
  getComponent: () => ComponentType<{ route: { params: Params } }>,
  getHeader: (params: NoInfer<Params>) => HeaderOptions = () => ({}),
): RouteDefinition<Params> {
  return { getComponent, getHeader };
}

export type ParamListOf<Routes> = {
  [Name in keyof Routes]: Routes[Name] extends RouteDefinition<infer Params> ? Params : never;
};

/** Returns the `getHeader` of a route whose header does not depend on its params. */
export function createHeaderGetter(
  titleKey: TranslationKey,
  options?: FrameOptions,
): () => HeaderOptions {
  return () => ({ ...options, title: translate(titleKey) });
}
