import type { Language } from '@padel/core/enums.ts';
import { formatDate } from '@padel/core/i18n/format.ts';
import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../api/account';
import { openExternalUrl } from '../../platform/links';
import { useLanguage } from '../../state/language';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';

/** Kept out of the catalogs, which load at startup. */
export type LegalDocument = Readonly<{
  revisionDate: string;
  sections: Record<Language, readonly (readonly [heading: string, ...paragraphs: string[]])[]>;
}>;

export function LegalDocumentScreen({
  title,
  document,
}: {
  title: string;
  document: LegalDocument;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const config = useConfig();
  if (!config.data) return <PlaceholderScreen query={config} title={title} />;
  const { name, email } = config.data.operator;
  return (
    <Screen title={title}>
      <Text variant="caption" color="textMuted">
        {t('legal.updated', { date: formatDate(document.revisionDate, language, 'withYear') })}
      </Text>
      <ListCard>
        <ListRow icon={Building} label={name} description={t('legal.operator')} />
        {email ? (
          <ListRow
            icon={Mail}
            label={t('legal.contact')}
            description={email}
            onPress={() => openExternalUrl(`mailto:${email}`)}
          />
        ) : null}
      </ListCard>
      {document.sections[language].map(([heading, ...paragraphs]) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
