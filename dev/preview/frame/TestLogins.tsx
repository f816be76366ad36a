import { TOTP } from 'otpauth';
import { useEffect, useState } from 'react';

import testLogins from '../../logins.json';

const TOTP_PERIOD_SECONDS = 30;

const roleLabels: Record<string, string> = {
  admin: 'Admin',
  frontdesk: 'Front desk',
  doctor: 'Doctor',
  accounts: 'Accounts',
};

function CopyButton({ text }: { text: string }) {
  return (
    <button title="Copy" onClick={() => navigator.clipboard.writeText(text)}>
      {text}
    </button>
  );
}

export function TestLogins() {
  const [timestamp, setTimestamp] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setTimestamp(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, []);

  const remainingSeconds =
    TOTP_PERIOD_SECONDS - (Math.floor(timestamp / 1000) % TOTP_PERIOD_SECONDS);

  return (
    <div className="logins">
      <p>
        Password for every login: <CopyButton text={testLogins.password} />
      </p>
      <ul>
        {testLogins.logins.map(({ role, name, email, totpSecret }) => (
          <li key={email}>
            <div>
              <h2>
                {roleLabels[role]} · {name}
              </h2>
              <CopyButton text={email} />
            </div>
            <CopyButton
              text={new TOTP({ secret: totpSecret }).generate({ timestamp })}
            />
          </li>
        ))}
      </ul>
      <progress max={TOTP_PERIOD_SECONDS} value={remainingSeconds} />
      <p>
        New codes in {remainingSeconds} s. Each code works once. Click a value
        to copy it.
      </p>
    </div>
  );
}
