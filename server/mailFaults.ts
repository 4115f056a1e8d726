/** Reads Nodemailer's errors: is the fault in her address, in a setting, or at the relay? */

/** RFC 3463's statuses for a bad mailbox or domain, and RFC 6531's for letters beyond ASCII. */
const RECIPIENT_STATUS = /^\d{3}[ -](5\.1\.([1-46]|10)|4\.1\.2|5\.2\.[12]|5\.6\.7)\b/;
/** How relays that give no such status say it. */
const RECIPIENT_WORDS =
  /^5.*((no such|unknown|invalid|bad) (user|recipient|mailbox)|(user|recipient|mailbox) (unknown|not found|unavailable)|unroutea?ble address)/i;

/** A relay also turns down its own client at RCPT TO, so the step alone does not tell. */
export function isAboutRecipient(error: unknown): boolean {
  const { command, response = '' } = Object(error);
  const reply = response.replace(/\S+@\S+/g, '');
  return (
    command === 'RCPT TO' &&
    !/sender/i.test(reply) &&
    (RECIPIENT_STATUS.test(reply) || RECIPIENT_WORDS.test(reply))
  );
}

interface RelayFault {
  /** Names the setting to look at. It quotes neither that nor the relay. */
  message: string;
  /** False if waiting could mend it. */
  isCertain: boolean;
}

export function relayFault(error: unknown): RelayFault {
  const { code, originalCode = code, command, responseCode } = Object(error);
  const isCertain = responseCode >= 500;

  if (code === 'EAUTH') {
    return {
      message: 'The relay did not accept the user and password in SMTP_URL.',
      isCertain: isCertain || !responseCode,
    };
  }
  if (command === 'STARTTLS' && responseCode) {
    return {
      message:
        'The relay in SMTP_URL offers no STARTTLS, so codes would travel in clear. Use smtps://, a port with STARTTLS, or a relay on loopback.',
      isCertain,
    };
  }
  if (/^ERR_SSL_/.test(originalCode)) {
    return {
      message:
        'The port in SMTP_URL does not speak TLS. smtps:// is usually for port 465, and smtp:// for 587.',
      isCertain: true,
    };
  }
  if (/CERT|SIGNATURE/.test(originalCode)) {
    return {
      message: `The certificate of the relay in SMTP_URL is not trusted (${originalCode}).`,
      isCertain: true,
    };
  }
  return {
    message: responseCode
      ? `The relay answered ${responseCode}. Check that the user in SMTP_URL may send as MAIL_FROM.`
      : `The relay does not answer (${originalCode}). Check the host, port and scheme in SMTP_URL.`,
    isCertain: false,
  };
}
