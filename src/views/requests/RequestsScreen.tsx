import { useRoute, type RouteProp } from '@react-navigation/native';
import { RemoteList } from '../../components/RemoteList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import type { TabParams } from '../../navigation/routes';
import { ChipGroup } from '../../ui/ChipGroup';
import { EmptyList } from '../../ui/EmptyList';
import { FloatingButton } from '../../ui/FloatingButton';
import { IconButton } from '../../ui/IconButton';
import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SkeletonCards } from '../../ui/SkeletonCards';
import { useIsCompactWindow } from '../../ui/useIsCompactWindow';
import {
  useRequestsViewModel,
  type RequestsViewModel,
} from '../../viewmodels/requests/useRequestsViewModel';
import { BalanceStrip } from './BalanceStrip';
import { RequestCard } from './RequestCard';

const MAX_SEARCH_LENGTH = 100;

const STATUS_FILTERS = {
  mine: ['all', 'pending', 'approved', 'rejected', 'withdrawn'],
  toApprove: ['pending', 'approved', 'rejected', 'all'],
} as const;

type Props = { list: RequestsViewModel };

export function RequestsScreen() {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<TabParams, 'Requests'>>();
  const list = useRequestsViewModel(params?.scope);
  const isOwnList = list.scope === 'mine';
  const { data, errorMessage } = list.requests;
  // The floating button would cover the action of the error state and of these empty states.
  const hasStateAction = data
    ? data.length === 0 &&
      (isOwnList || list.isFiltered || list.status !== 'all')
    : errorMessage !== undefined;
  // A compact window has room for either the balances or the empty state.
  const hasRoomForBalances = !useIsCompactWindow() || data?.length !== 0;

  return (
    <Screen>
      <RequestsHeader list={list} />
      <RemoteList
        // A new list starts at its top.
        key={`${list.scope} ${list.status}`}
        query={list.requests}
        keyExtractor={request => request.id}
        renderItem={request => (
          <RequestCard
            request={request}
            isOwn={isOwnList}
            onPress={() => list.openRequest(request.id)}
          />
        )}
        header={
          isOwnList &&
          hasRoomForBalances &&
          list.searchText === undefined &&
          list.balances.length > 0 && (
            <BalanceStrip
              balances={list.balances}
              onSelect={list.createRequest}
            />
          )
        }
        skeleton={<SkeletonCards withInfoCells />}
        empty={<EmptyRequests list={list} />}
        hasFloatingButton
      />
      {!hasStateAction && (
        <FloatingButton
          label={t('requests.list.create')}
          onPress={() => list.createRequest()}
          aboveTabBar
        />
      )}
    </Screen>
  );
}

function RequestsHeader({ list }: Props) {
  const { t } = useTranslation();
  const { scope, searchText, pendingApprovalCount } = list;
  const isSearching = searchText !== undefined;
  const countSuffix =
    pendingApprovalCount > 0 ? ` · ${pendingApprovalCount}` : '';

  return (
    <ScreenHeader
      variant="list"
      title={t('tabs.Requests')}
      actions={
        <IconButton
          icon={isSearching ? 'x' : 'search'}
          label={t(isSearching ? 'requests.list.closeSearch' : 'common.search')}
          onPress={() => list.setSearchText(isSearching ? undefined : '')}
        />
      }
    >
      {list.isSupervisor && (
        <SegmentedControl
          isOnHeader
          options={[
            { value: 'mine', label: t('requests.list.mine') },
            {
              value: 'toApprove',
              label: t('requests.list.toApprove') + countSuffix,
            },
          ]}
          selectedValue={scope}
          onSelect={list.selectScope}
        />
      )}
      {isSearching && (
        <SearchField
          autoFocus
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={list.setSearchText}
          placeholder={t(
            scope === 'mine'
              ? 'requests.list.searchMine'
              : 'requests.list.searchToApprove',
          )}
          clearLabel={t('common.clear')}
        />
      )}
      <ChipGroup
        isOnHeader
        label={t('requests.list.status')}
        options={STATUS_FILTERS[scope].map(value => ({
          value,
          label:
            value === 'all' ? t('common.all') : t(`requests.statuses.${value}`),
        }))}
        selectedValue={list.status}
        onSelect={list.selectStatus}
      />
    </ScreenHeader>
  );
}

function EmptyRequests({ list }: Props) {
  const { t } = useTranslation();
  const showAll = {
    label: t('requests.list.showAll'),
    onPress: list.clearFilters,
  };

  if (list.isFiltered) {
    return (
      <EmptyList
        icon="search"
        title={t('requests.list.empty.filtered.title')}
        message={t('requests.list.empty.filtered.message')}
        action={showAll}
      />
    );
  }
  if (list.scope === 'toApprove') {
    return (
      <EmptyList
        icon="check-circle"
        tone="success"
        title={t('requests.list.empty.toApprove.title')}
        message={t('requests.list.empty.toApprove.message')}
        action={list.status === 'all' ? undefined : showAll}
      />
    );
  }
  return (
    <EmptyList
      icon="file-text"
      title={t('requests.list.empty.mine.title')}
      message={t('requests.list.empty.mine.message')}
      action={{
        label: t('requests.list.createFirst'),
        icon: 'plus',
        onPress: () => list.createRequest(),
      }}
    />
  );
}
