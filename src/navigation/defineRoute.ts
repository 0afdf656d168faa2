import { type ComponentType, createElement, type ReactElement } from 'react';

import type { FrameOptions } from '../components/layout/ScreenFrame';
import type { AccessLevel } from '../domain/lock/lockRules';
import { translate, type TranslationKey } from '../i18n/translate';

export interface HeaderOptions extends FrameOptions {
  title?: string;
  /** The route is the first of its stack, so its header has no Back button. */
  isRoot?: boolean;
}

export interface RouteDefinition<Params> {
  renderScreen(params: Params): ReactElement;
  getHeader(params: Params): HeaderOptions;
  getAccessLevel(params: Params): AccessLevel;
}

/**
 * Infers the route's params from the props of its screen. `getComponent` is a function, so that the
 * screen's module is evaluated only when the screen first opens. A route needs the PIN unless its
 * `accessLevel` says otherwise.
 */
export function defineRoute<Params extends object | undefined = undefined>(
  getComponent: () => ComponentType<{ route: { params: Params } }>,
  getHeader: (params: NoInfer<Params>) => HeaderOptions = () => ({}),
  accessLevel: AccessLevel | ((params: NoInfer<Params>) => AccessLevel) = 'private',
): RouteDefinition<Params> {
  return {
    renderScreen: (params) => createElement(getComponent(), { route: { params } }),
    getHeader,
    getAccessLevel: typeof accessLevel === 'function' ? accessLevel : () => accessLevel,
  };
}

export type RouteDefinitions = Record<string, RouteDefinition<object | undefined>>;

export type ParamListOf<Routes> = {
  [Name in keyof Routes]: Routes[Name] extends RouteDefinition<infer Params> ? Params : never;
};

/** Returns the `getHeader` of a route whose header does not depend on its params. */
export function createHeaderGetter(
  titleKey: TranslationKey,
  options?: HeaderOptions,
): () => HeaderOptions {
  return () => ({ ...options, title: translate(titleKey) });
}
