import { useEffect, useState } from 'react';
import Mail from 'lucide-react-native/icons/mail';
import { controlClient } from '../controlClient';
import { ItemList, Section } from './controls';

const MAIL_POLL_INTERVAL_MS = 2000;

function useMailItems() {
  const [items, setItems] = useState([]);
  useEffect(() => {
    const showMessages = messages =>
      setItems(
        messages.map(({ id, subject, to, text }) => ({
          key: id,
          title: `${subject} (to ${to})`,
          detail: text,
        })),
      );
    const showError = error =>
      setItems([{ key: 'error', title: 'The mail service is unreachable', detail: error.message }]);
    const timer = setInterval(
      () => controlClient.listMessages().then(showMessages, showError),
      MAIL_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return items;
}

function downloadFile({ fileName, contents }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function OutboxSection({ state: { copiedText, openedUrl, sharedFile } }) {
  const sharedItems = [
    copiedText && {
      key: 'clipboard',
      title: 'Clipboard',
      detail: copiedText,
      action: { label: 'Copy', onPress: () => navigator.clipboard.writeText(copiedText) },
    },
    openedUrl && { key: 'link', title: 'Opened link', detail: openedUrl },
    sharedFile && {
      key: 'file',
      title: 'Shared file',
      detail: sharedFile.fileName,
      action: { label: 'Download', onPress: () => downloadFile(sharedFile) },
    },
  ];
  return (
    <Section title="Mail and sharing" icon={Mail} hint="Nothing leaves this machine.">
      <ItemList
        items={[...useMailItems(), ...sharedItems.filter(Boolean)]}
        emptyText="Reset codes, copied links and exports appear here."
      />
    </Section>
  );
}
