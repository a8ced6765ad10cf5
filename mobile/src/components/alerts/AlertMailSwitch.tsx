import { useState } from 'react';
import { SwitchRow } from '@components/controls/SwitchRow';
import { Banner } from '@components/feedback/Banner';
import { SettingsGroup } from '@components/layout/SettingsGroup';
import { useAlertMail } from '@hooks/alerts/useAlertMail';
import { useAlertRules } from '@hooks/alerts/useAlertRules';

const FOOTERS = {
  mail: 'Sent when no device has shown an alert within 10 minutes, even if you never open the app.',
  terminal:
    'This server has no SMTP_URL, so it prints alert emails in its terminal. To send them it needs SMTP_URL and PUBLIC_URL.',
  'no-public-url': 'This server cannot send alert emails until its owner sets PUBLIC_URL.',
};

/** One switch for all of a person's rules. It takes effect at once. */
export function AlertMailSwitch() {
  const mail = useAlertMail();
  return (
    <>
      <SettingsGroup title="When the app is closed" footer={mail.mode && FOOTERS[mail.mode]}>
        <SwitchRow
          label="Alert emails"
          description={`For every site, to ${mail.address}`}
          value={mail.isOn}
          onChange={mail.set}
        />
      </SettingsGroup>
      {mail.error && <Banner kind="error" title="Not saved" message={mail.error} />}
    </>
  );
}

/** For the editor, which is where someone who comes by the bell makes their first rule. */
export function MailOfferSwitch() {
  const mail = useAlertMail();
  const rules = useAlertRules().data;
  // Decided once, so that the switch does not vanish under the thumb.
  const [isOffered] = useState(!mail.isOn && rules?.length === 0);
  if (!isOffered || !mail.isAvailable) {
    return null;
  }
  return (
    <>
      <SettingsGroup>
        <SwitchRow
          label="Email me too"
          description={mail.mode === 'terminal' ? "Printed in the server's terminal" : undefined}
          value={mail.isOn}
          onChange={mail.set}
        />
      </SettingsGroup>
      {mail.error && <Banner kind="error" title="Not saved" message={mail.error} />}
    </>
  );
}
