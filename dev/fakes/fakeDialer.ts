import type { Dialer } from '../../src/services/dialer';

export interface FakeDialer extends Dialer {
  requests: {
    kind: 'call' | 'sms' | 'whatsApp' | 'webPage' | 'settings';
    target?: string;
    message?: string;
  }[];
  isFailing: boolean;
}

export function createFakeDialer(): FakeDialer {
  async function recordRequest(request: FakeDialer['requests'][number]): Promise<void> {
    if (dialer.isFailing) throw new Error(`Simulated failure to open ${request.kind}`);
    dialer.requests.push(request);
  }

  const dialer: FakeDialer = {
    requests: [],
    isFailing: false,
    openCall: (target) => recordRequest({ kind: 'call', target }),
    openSms: (target, message) => recordRequest({ kind: 'sms', target, message }),
    openWhatsApp: (target, message) => recordRequest({ kind: 'whatsApp', target, message }),
    openWebPage: (target) => recordRequest({ kind: 'webPage', target }),
    openSystemSettings: () => recordRequest({ kind: 'settings' }),
  };
  return dialer;
}
