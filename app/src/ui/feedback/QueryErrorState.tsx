import { parseEnum } from '@padel/core/enums.ts';
import { NavigationRouteContext } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '../../api/RequestError';
import { findScreen, getParentTab } from '../../screenPaths/screens';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button } from '../Button';
import { EmptyState, ErrorState } from './StateViews';

/** The ids whose absence has its own explanation under `missing.reasons`. */
const EXPLAINED_FIELDS = ['clubId', 'coachId', 'userId'] as const;

function ParentTabButton({ routeName }: { routeName: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, icon, labelKey } = getParentTab(routeName);
  return (
    <Button
      icon={icon}
      label={t('missing.openTab', { tabName: t(labelKey) })}
      onPress={() => navigation.popTo('Tabs', { screen: name, params: {} })}
    />
  );
}

export function MissingSubjectState(texts: { title: string; message?: string }) {
  const route = useContext(NavigationRouteContext);
  return (
    <EmptyState icon={CircleAlert} {...texts}>
      {/* A console has its own navigation around the missing part. */}
      {route && !findScreen(route.name)?.isFullWindow && <ParentTabButton routeName={route.name} />}
    </EmptyState>
  );
}

/** Offers a retry only if one can help. For a missing subject or a malformed link, it leads to a list. */
export function QueryErrorState({
  error,
  onRetry,
}: {
  error: RequestError;
  onRetry: () => unknown;
}) {
  const { t } = useTranslation();
  const route = useContext(NavigationRouteContext);
  const { code, details } = error;

  function findTexts() {
    if (code === 'forbidden') return { title: t('errors.forbidden') };
    if (code === 'not_found') {
      const reason = parseEnum(EXPLAINED_FIELDS, details.field) ?? 'other';
      return { title: t('missing.title'), message: t(`missing.reasons.${reason}`) };
    }
    const hasInvalidParam = details.issues?.some(
      (issue) => issue.code === 'required' || issue.field in (route?.params ?? {}),
    );
    return hasInvalidParam && { title: t('missing.linkTitle'), message: t('missing.linkMessage') };
  }
  const texts = findTexts();
  return texts ? (
    <MissingSubjectState {...texts} />
  ) : (
    <ErrorState error={error} onRetry={onRetry} />
  );
}
