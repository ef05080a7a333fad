import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/Button';
import { FactSheet } from '../common/FactSheet';

const TOPICS = ['open', 'closed', 'silent', 'unseen'] as const;

/** A header button that explains the results in plain words. */
export function Meanings() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="help-circle-outline" label={t('meanings.title')} onPress={() => setOpen(true)} />
      {open && (
        <FactSheet
          title={t('meanings.title')}
          facts={TOPICS.map((topic) => [
            t(`meanings.topic.${topic}.title`),
            t(`meanings.topic.${topic}.body`),
          ])}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
