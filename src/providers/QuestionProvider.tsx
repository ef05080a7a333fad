import { useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Dialog } from '../components/common/Dialog';
import { requiredContext } from './context';

interface Question<Answer extends string> {
  title: string;
  body: string;
  answers: { value: Answer; label: string; destructive?: boolean }[];
  cancelLabel?: string;
}

/** Resolves to the user's answer, or to null when they cancel. */
type Ask = <Answer extends string>(question: Question<Answer>) => Promise<Answer | null>;

const [AskContext, useAsk] = requiredContext<Ask>('QuestionProvider');

export { useAsk };

export function QuestionProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<(Question<string> & { resolve(answer: string | null): void })[]>([]);
  const ask = useCallback<Ask>(
    (question) =>
      new Promise((resolve) => {
        const settle = (value: string | null) =>
          resolve(question.answers.find((answer) => answer.value === value)?.value ?? null);
        setOpen((earlier) => [...earlier, { ...question, resolve: settle }]);
      }),
    [],
  );
  const [question] = open;

  function answer(value: string | null) {
    setOpen(open.slice(1));
    question?.resolve(value);
  }

  return (
    <AskContext value={ask}>
      {children}
      {question && (
        <Dialog
          title={question.title}
          onClose={() => answer(null)}
          actions={
            <>
              <Button
                look="plain"
                label={question.cancelLabel ?? t('common.cancel')}
                onPress={() => answer(null)}
              />
              {question.answers.map(({ value, label, destructive }) => (
                <Button
                  key={value}
                  look="tinted"
                  tone={destructive ? 'danger' : 'action'}
                  label={label}
                  onPress={() => answer(value)}
                  once
                />
              ))}
            </>
          }
        >
          <AppText size="label" color="secondary">
            {question.body}
          </AppText>
        </Dialog>
      )}
    </AskContext>
  );
}
