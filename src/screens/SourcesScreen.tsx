import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '../components/layouts/AppIcon';
import { Notice } from '../components/layouts/Notice';
import { ScreenLayout } from '../components/layouts/ScreenLayout';
import { ScrollContent } from '../components/layouts/ScrollContent';
import { SectionTitle } from '../components/layouts/SectionTitle';
import { ListRow } from '../components/lists/ListRow';
import { RowList } from '../components/lists/RowList';
import { AppBar } from '../components/navigation/AppBar';
import { listOfficialSources } from '../explanation';
import { useLanguage } from '../hooks/useLanguage';
import { useOpenUrl } from '../hooks/useOpenUrl';

const NOTICE_IDS = [
  'otherWorkers',
  'collectiveAgreements',
  'jobProtection',
  'baseDateIndemnity',
  'justCause',
] as const;

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (
    <ScreenLayout appBar={<AppBar title={t('common:sources')} />}>
      <ScrollContent>
        <Notice tone="info" title={t('independence.title')} text={t('independence.text')} />
        <SectionTitle>{t('notices.title')}</SectionTitle>
        <RowList>
          {NOTICE_IDS.map((id) => (
            <ListRow
              key={id}
              title={t(`notices.${id}.title`)}
              description={t(`notices.${id}.text`)}
            />
          ))}
        </RowList>
        {listOfficialSources(language).map(({ title, sources }) => (
          <Fragment key={title}>
            <SectionTitle>{title}</SectionTitle>
            <RowList>
              {sources.map(({ label, description, url }) => (
                <ListRow
                  key={label}
                  role="link"
                  title={label}
                  description={description}
                  trailing={<AppIcon name="open-in-new" size={20} />}
                  onPress={() => openUrl(url)}
                />
              ))}
            </RowList>
          </Fragment>
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}
