import { useState } from 'react';
import { useWatch, type Control, type UseFieldArrayReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PortSetForm } from '../../core/forms/schemas';
import { CATALOGUE, type KnownPort } from '../../core/ports/catalogue';
import { MAX_PORTS, portText } from '../../core/ports/portSet';
import { createMatcher, fold } from '../../core/results/search';
import { useWords } from '../../providers/WordsProvider';
import { CardBody } from '../common/Card';
import { Placeholder } from '../common/Placeholder';
import { Row } from '../common/Row';
import { SearchBox } from '../common/SearchBox';
import { Hint } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';
import { toast } from '../common/Toasts';

interface Props {
  control: Control<PortSetForm>;
  rows: UseFieldArrayReturn<PortSetForm, 'entries'>;
  onClose(): void;
}

export function CatalogueSheet({ control, rows, onClose }: Props) {
  const { t } = useTranslation();
  const { language } = useWords();
  const [query, setQuery] = useState('');
  const chosen = useWatch({ control, name: 'entries' }).map(({ port }) => Number(port));
  const matches = createMatcher(query);
  const shown = CATALOGUE.filter((known) => matches(fold(`${portText(known)} ${known.usedBy[language]}`)));

  function toggle({ port, label }: KnownPort) {
    if (chosen.includes(port)) rows.remove(chosen.indexOf(port));
    else if (chosen.length < MAX_PORTS) rows.append({ port: String(port), label }, { shouldFocus: false });
    else toast(t('fields.portCount', { max: MAX_PORTS }), 'warning');
  }

  return (
    <Sheet tall title={t('portSet.catalogue')} onClose={onClose}>
      <CardBody>
        <SearchBox label={t('portSet.search')} placeholder={t('portSet.searchHint')} onSearch={setQuery} />
        <Hint>{t('portSet.catalogueHint')}</Hint>
      </CardBody>
      {shown.map((known) => (
        <Row
          key={known.port}
          choice="checkbox"
          checked={chosen.includes(known.port)}
          title={portText(known)}
          detail={[known.usedBy[language], known.caution && t(`portSet.caution.${known.caution}`)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => toggle(known)}
        />
      ))}
      {shown.length === 0 && (
        <Placeholder icon="search" title={t('portSet.noMatch')} body={t('portSet.noMatchBody')} />
      )}
    </Sheet>
  );
}
