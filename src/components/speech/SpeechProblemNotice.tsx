import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import type { SpeechProblem } from '../../services/speech';
import { Notice } from '../ui/Notice';

export function SpeechProblemNotice({
  problem,
}: {
  problem: SpeechProblem | null;
}): ReactElement | null {
  return problem && <Notice message={translate(`speech.problem.${problem}`)} />;
}
