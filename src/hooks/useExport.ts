import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../core/async';
import { comparisonReport } from '../core/reports/comparisonReport';
import { hostsCsv } from '../core/reports/csv';
import { logoDataUri, type Logo } from '../core/reports/logo';
import { paperFor, type ReportOptions } from '../core/reports/report';
import { scanReport } from '../core/reports/scanReport';
import { fileStem } from '../core/reports/subject';
import { compareScans } from '../core/results/compare';
import { useServices } from '../providers/ServicesProvider';
import { useSettings } from '../providers/SettingsProvider';
import { useWords } from '../providers/WordsProvider';
import { listProjects } from '../storage/projects';
import { readScanRecord } from '../storage/scans';
import { lightPalette } from '../theme/colors';
import { useAction } from './useAction';

/** Makes the file and opens the share sheet. `failure` names the step that went wrong. */
export function useExport(scanIds: readonly string[], comparison: boolean, logo: Logo | null) {
  const { t } = useTranslation();
  const words = useWords();
  const [{ regionCode, decimalSeparator }] = useLocales();
  const { database, documents } = useServices();
  const [settings] = useSettings();
  const [failure, setFailure] = useState<string | null>(null);

  async function make(format: 'pdf' | 'csv') {
    const records = await Promise.all(scanIds.map((id) => database.read((sql) => readScanRecord(sql, id))));
    records.sort((a, b) => a.scan.startedAt - b.scan.startedAt);
    const company = {
      name: settings.companyName,
      address: settings.companyAddressBlock,
      logo: logo && logoDataUri(logo),
    };
    const options: ReportOptions = {
      words,
      colors: lightPalette,
      paper: paperFor(regionCode),
      order: settings.exportOrder,
      cover: settings.exportCover,
      company: settings.exportCompany ? company : null,
      projects: await database.read(listProjects),
      createdAt: Date.now(),
    };
    const stem = fileStem(
      records,
      options.projects,
      options.createdAt,
      comparison ? t('export.comparisonFile') : '',
    );
    if (format === 'csv')
      return documents.writeCsv(hostsCsv(records, options, decimalSeparator), `${stem}.csv`);
    const [earlier, later] = records;
    const html =
      comparison && earlier && later
        ? comparisonReport(compareScans(earlier, later), options)
        : scanReport(records, options);
    return documents.printPdf({ html, ...options.paper, fileName: `${stem}.pdf` });
  }

  const [generate, busy] = useAction(async (format: 'pdf' | 'csv') => {
    let step: 'pdf' | 'csv' | 'share' = format;
    setFailure(null);
    try {
      const file = await make(format);
      step = 'share';
      await documents.share(file);
    } catch (error) {
      setFailure(t(`export.failed.${step}`, { detail: errorText(error) }));
    }
  });
  return { generate, busy, failure };
}
