import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { DocumentModel, DocumentPage } from '../../documents/documentModel';
import { renderDocumentHtml } from '../../documents/renderDocumentHtml';
import { useAction } from '../../hooks/useAction';
import type { LoadStatus } from '../../hooks/useLoadOnFocus';
import { useServices } from '../../hooks/useServices';
import { translate } from '../../i18n/translate';
import { ListScreen } from '../layout/ListScreen';
import { LoadGate } from '../storage/LoadGate';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Notice } from '../ui/Notice';
import { DocumentBlock } from './DocumentBlock';

function PageCard({ title, fields, blocks, footer }: DocumentPage): ReactElement {
  return (
    <Card className="gap-2">
      <View className="gap-0.5 border-b-2 border-primary pb-2">
        <AppText role="heading" variant="scene" color="primary">
          {title}
        </AppText>
        {fields.map(({ label, value }) => (
          <AppText key={label} variant="caption">
            {`${label}: ${value || translate('report.preview.blankField')}`}
          </AppText>
        ))}
      </View>
      {blocks.map((block, index) => (
        <DocumentBlock key={index} block={block} />
      ))}
      <View className="mt-2 gap-1 border-t border-border pt-2">
        {footer.map((line) => (
          <AppText key={line} variant="caption" color="textMuted">
            {line}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

interface DocumentPreviewProps extends PropsWithChildren {
  /** Null while it loads, and when there is nothing to print. */
  document: DocumentModel | null;
  loadStatus: LoadStatus;
}

/** A screen that shows `document`, and shares that same object as a PDF. `children` precede it. */
export function DocumentPreview({
  document,
  loadStatus,
  children,
}: DocumentPreviewProps): ReactElement {
  const { files } = useServices();
  const share = useAction((shared: DocumentModel) =>
    files.sharePdf(shared.fileName, renderDocumentHtml(shared)),
  );
  const pages = document?.pages ?? [];

  return (
    <ListScreen
      items={pages}
      getKey={(page) => String(pages.indexOf(page))}
      renderItem={(page) => <PageCard {...page} />}
      actions={
        document && (
          <>
            {share.error && <Notice tone="crisis" message={translate('report.shareFailed')} />}
            <Button
              icon={FileText}
              label={translate(share.isPending ? 'report.sharing' : 'report.share')}
              isDisabled={share.isPending}
              onPress={() => share.runAction(document)}
            />
          </>
        )
      }
    >
      <LoadGate status={loadStatus}>
        {children}
        {document && (
          <FactRow
            icon={Lock}
            text={translate('report.preview.introduction', { count: pages.length })}
          />
        )}
      </LoadGate>
    </ListScreen>
  );
}
