import { RemoteList } from '../../components/RemoteList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import { EmptyList } from '../../ui/EmptyList';
import { Row } from '../../ui/Row';
import { SummaryCell } from '../../ui/SummaryCell';
import { useTeamViewModel } from '../../viewmodels/team/useTeamViewModel';
import { MemberCard } from './MemberCard';
import { ShiftHeading } from './ShiftHeading';

const NO_VALUE = '–';

export function TeamScreen() {
  const { t } = useTranslation();
  const { rows, summary, openMember, goBack } = useTeamViewModel();

  return (
    <Screen>
      <ScreenHeader variant="list" title={t('team.title')} onBack={goBack}>
        <Row>
          <SummaryCell
            label={t('team.present')}
            value={
              summary ? `${summary.present}/${summary.expected}` : NO_VALUE
            }
          />
          <SummaryCell
            label={t('team.statuses.notIn')}
            value={summary?.notIn ?? NO_VALUE}
          />
          <SummaryCell
            label={t('team.statuses.onLeave')}
            value={summary?.onLeave.length ?? NO_VALUE}
          />
        </Row>
      </ScreenHeader>
      <RemoteList
        query={rows}
        keyExtractor={row => row.id}
        renderItem={row =>
          'members' in row ? (
            <ShiftHeading group={row} />
          ) : (
            <MemberCard member={row} onPress={() => openMember(row.id)} />
          )
        }
        empty={
          <EmptyList
            icon="users"
            title={t('team.emptyTitle')}
            message={t('team.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
