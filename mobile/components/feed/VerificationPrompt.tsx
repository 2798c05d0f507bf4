import { useNavigation } from '@react-navigation/native';
import type { Role } from '@relevo/domain/api/verification';
import { formatShortMoney } from '@relevo/domain/format';
import { ROLES } from '@relevo/domain/roles';
import { rankRolesByDemand, summarizeDemand } from '@relevo/domain/shift-demand';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useHomeShiftSummary } from '@/hooks/useHomeShiftSummary';
import { useMe } from '@/hooks/useMe';
import { useRoles } from '@/hooks/useRoles';
import { useText } from '@/hooks/useText';
import { refreshTopics } from '@/state/query-client';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { DeletionPendingBanner } from '../deletion/DeletionPendingBanner';
import { Body } from '../layout/Body';
import { RoleCard } from '../roles/RoleCard';
import { SectionTitle } from '../SectionTitle';
import { EmptyState } from '../states/EmptyState';
import { Loaded } from '../states/Loaded';

const MAX_SUGGESTED_ROLES = 3;
const STATUS_ICONS = { none: BadgeCheck, pending: Hourglass, rejected: FilePenLine };

function getPromptStatus(roles: Role[]): keyof typeof STATUS_ICONS {
  if (roles.some((role) => role.status === 'pending')) return 'pending';
  return roles.some((role) => role.status === 'rejected') ? 'rejected' : 'none';
}

function NearbyShiftsCallout(): ReactNode {
  const { t, locale } = useText();
  const { data: rows = [] } = useHomeShiftSummary();
  const demand = summarizeDemand(rows, useMe().tier);
  if (!demand) return null;
  const rate = formatShortMoney(demand.maxRateCents, locale);
  return (
    <Callout icon={Sparkles}>{t('feed.verification.nearby', { count: demand.shiftCount, rate })}</Callout>
  );
}

/** The roles with the most nearby shifts, among those that the worker has not requested. */
function SuggestedRoles({ roles }: { roles: Role[] }): ReactNode {
  const { t } = useText();
  const { data: rows = [] } = useHomeShiftSummary();
  const suggestedRoles = rankRolesByDemand(rows, useMe().tier)
    .map((roleId) => roles.find((role) => role.id === roleId && role.status === 'none'))
    .filter((role) => role !== undefined)
    .slice(0, MAX_SUGGESTED_ROLES);
  if (suggestedRoles.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('feed.verification.suggestions')}</SectionTitle>
      {suggestedRoles.map((role) => (
        <RoleCard key={role.id} role={role} />
      ))}
    </>
  );
}

function PromptContent({ roles }: { roles: Role[] }): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const status = getPromptStatus(roles);
  const roleNames = roles.filter((role) => role.status === status).map((role) => ROLES[role.id].name[locale]);
  return (
    <Body onRefresh={() => refreshTopics('me', 'roles', 'shifts')}>
      <DeletionPendingBanner />
      <EmptyState
        icon={STATUS_ICONS[status]}
        tone={status === 'none' ? 'navy' : 'warning'}
        title={t(`feed.verification.${status}.title`)}
        body={t(`feed.verification.${status}.body`, { roles: roleNames.join(', ') })}
      >
        <NearbyShiftsCallout />
        <Button
          label={t(`feed.verification.${status}.action`)}
          onPress={() => navigation.navigate('Roles')}
        />
      </EmptyState>
      <SuggestedRoles roles={roles} />
    </Body>
  );
}

/** Replaces the feed while the worker has no approved role. */
export function VerificationPrompt(): ReactNode {
  return <Loaded query={useRoles()}>{(roles) => <PromptContent roles={roles} />}</Loaded>;
}
