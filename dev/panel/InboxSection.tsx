import axios from 'axios';
import {useEffect, useState} from 'react';
import {openLink} from '../services/links';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

const POLL_INTERVAL_MS = 1000;
const MAX_VISIBLE_MAIL_COUNT = 3;

function useInbox(apiUrl: string): Mail[] {
  const [mails, setMails] = useState<Mail[]>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      axios.get<Mail[]>(`${apiUrl}/dev/mails`).then(
        response => setMails(response.data),
        () => setMails([]),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);
  return mails;
}

function MailSummary({mail}: {mail: Mail}) {
  const code = /^\d[\d ]+$/m.exec(mail.text)?.[0];
  const link = /^gabarit:\S+$/m.exec(mail.text)?.[0];
  return (
    <>
      <p>
        <strong>{mail.subject}</strong>
        <br />
        To {mail.to}: <output>{code}</output>
      </p>
      {link && <button onClick={() => openLink(link)}>Open link</button>}
    </>
  );
}

export function InboxSection({apiUrl}: {apiUrl: string}) {
  const mails = useInbox(apiUrl);
  return (
    <section>
      <h2>Inbox</h2>
      {mails.length === 0 && <p>Mails for sign-up and password reset arrive here.</p>}
      {mails.slice(0, MAX_VISIBLE_MAIL_COUNT).map(mail => (
        <MailSummary key={mail.text} mail={mail} />
      ))}
    </section>
  );
}
