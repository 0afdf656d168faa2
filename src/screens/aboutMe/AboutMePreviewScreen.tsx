import type { ReactElement } from 'react';

import { useAboutMe } from '../../components/aboutMe/useAboutMe';
import { DocumentPreview } from '../../components/documents/DocumentPreview';
import { Notice } from '../../components/ui/Notice';
import { buildAboutMeDocument } from '../../documents/buildAboutMe';
import { useToday } from '../../hooks/useToday';
import { getAboutMeContent } from '../../i18n/formatAboutMe';
import { translate } from '../../i18n/translate';

export function AboutMePreviewScreen(): ReactElement {
  const today = useToday();
  const { aboutMe, loadStatus } = useAboutMe();
  const content = loadStatus === 'ready' ? getAboutMeContent(aboutMe) : null;

  return (
    <DocumentPreview
      document={content && buildAboutMeDocument(content, today)}
      loadStatus={loadStatus}
    >
      {!content && <Notice isStatic message={translate('aboutMe.card.emptyTitle')} />}
    </DocumentPreview>
  );
}
