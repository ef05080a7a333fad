import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Editor } from '../../components/common/Editor';
import { Field, FieldError } from '../../components/common/Field';
import { Wrap } from '../../components/common/Layout';
import { Loaded } from '../../components/common/Loaded';
import { Hint, SectionTitle } from '../../components/common/SectionTitle';
import { CompanyPreview } from '../../components/settings/CompanyPreview';
import { companySchema } from '../../core/forms/schemas';
import { TEXT_LIMITS } from '../../core/limits';
import { MAX_LOGO_MB, type Logo } from '../../core/reports/logo';
import { useAction } from '../../hooks/useAction';
import { pickLogo, useLogo } from '../../hooks/useLogo';
import { useServices } from '../../providers/ServicesProvider';
import { useSettings } from '../../providers/SettingsProvider';

function CompanyEditor({ storedLogo }: { storedLogo: Logo | null }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [settings, updateSettings] = useSettings();
  const [logo, setLogo] = useState(storedLogo);
  const [problem, setProblem] = useState<'notPicture' | 'tooLarge' | 'unreadable' | null>(null);
  const form = useForm({
    resolver: yupResolver(companySchema),
    mode: 'onChange',
    defaultValues: { name: settings.companyName ?? '', address: settings.companyAddressBlock ?? '' },
  });
  const { control } = form;
  const [name, address] = useWatch({ control, name: ['name', 'address'] });
  const logoChanged = logo?.fileName !== storedLogo?.fileName;

  const [choose, choosing] = useAction(async () => {
    const picked = await pickLogo(files).catch(() => 'unreadable' as const);
    setProblem(typeof picked === 'string' ? picked : null);
    if (picked && typeof picked !== 'string') setLogo(picked);
  });

  async function save(values: { name: string; address: string }) {
    if (logo && logoChanged) await files.keep(logo.fileName, logo.base64);
    await updateSettings({
      companyName: values.name || null,
      companyAddressBlock: values.address || null,
      logoUri: logo?.fileName ?? null,
    });
    if (storedLogo && logoChanged) await files.remove(storedLogo.fileName);
  }

  return (
    <Editor title={t('company.title')} form={form} edited={logoChanged} onSave={save}>
      <Field
        control={control}
        name="name"
        label={t('company.name')}
        limit={TEXT_LIMITS.name}
        autoCapitalize="words"
      />
      <Field
        control={control}
        name="address"
        label={t('company.address')}
        limit={TEXT_LIMITS.companyAddress}
        multiline
      />
      <SectionTitle title={t('company.logo')} />
      <Wrap>
        <Button
          look="tinted"
          icon="image-outline"
          label={t('company.chooseLogo')}
          busy={choosing}
          onPress={choose}
        />
        {logo && (
          <Button look="tinted" tone="danger" label={t('company.removeLogo')} onPress={() => setLogo(null)} />
        )}
      </Wrap>
      {problem ? (
        <FieldError text={t(`company.problem.${problem}`, { max: MAX_LOGO_MB })} />
      ) : (
        <Hint>{t('company.logoHint', { max: MAX_LOGO_MB })}</Hint>
      )}
      <SectionTitle title={t('company.preview')} />
      <CompanyPreview name={name.trim()} address={address.trim()} logo={logo} />
    </Editor>
  );
}

export function CompanyScreen() {
  const { t } = useTranslation();
  return (
    <Loaded title={t('company.title')} queries={[useLogo()]}>
      {(logo) => <CompanyEditor storedLogo={logo} />}
    </Loaded>
  );
}
