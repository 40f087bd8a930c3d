import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { IconTile } from '../../components/IconTile';
import { InspectionDeletionDialog } from '../../components/InspectionDeletionDialog';
import { MessagePage } from '../../components/MessagePage';
import { ReadFailureNotice } from '../../components/ReadFailureNotice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppStores } from '../../hooks/useAppStores';
import type { StackNavigation } from '../../navigation/routes';
import { BUTTON_HEIGHT, space } from '../../theme/metrics';
import { FirstLaunchPage } from './FirstLaunchPage';
import { InspectionCard } from './InspectionCard';
import { SearchField } from './SearchField';

const MAX_COUNT_WITHOUT_SEARCH = 8;

export const InspectionsScreen = observer(
  function InspectionsScreen(): ReactElement {
    const navigation = useNavigation<StackNavigation>();
    const { inspections, launch } = useAppStores();
    const [query, setQuery] = useState('');
    const [deletionId, setDeletionId] = useState<string | null>(null);

    const totalCount = inspections.newestFirst.length;
    const hasSearch = totalCount > MAX_COUNT_WITHOUT_SEARCH;
    const listedInspections =
      hasSearch && query !== ''
        ? inspections.searchInspections(query)
        : inspections.newestFirst;
    const inspectionToDelete = inspections.findInspection(deletionId);

    const openInspection = useCallback(
      (inspectionId: string) =>
        navigation.navigate('InspectionDetail', { inspectionId }),
      [navigation],
    );
    const startInspection = (): void => {
      setQuery('');
      navigation.navigate('NewInspection');
    };

    return (
      <ScreenFrame
        floatingAction={
          totalCount > 0 && (
            <ActionButton
              label="New inspection"
              icon="add"
              onPress={startInspection}
              style={styles.floatingButton}
            />
          )
        }
      >
        {launch.hasUnreadableData && (
          <View style={styles.notice}>
            <ReadFailureNotice
              title="Some data couldn't be read"
              onRetry={() => launch.reloadUnreadableData()}
            />
          </View>
        )}
        {hasSearch && <SearchField query={query} onChange={setQuery} />}
        {totalCount === 0 && <FirstLaunchPage onCreate={startInspection} />}
        {totalCount > 0 && listedInspections.length === 0 && (
          <MessagePage
            illustration={<IconTile icon="search-outline" size={64} />}
            title="No matches"
            message="Try another word from the title, location or note."
          />
        )}
        {listedInspections.length > 0 && (
          <FlatList
            data={listedInspections}
            keyExtractor={({ id }) => id}
            initialNumToRender={6}
            windowSize={7}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <InspectionCard
                inspection={item}
                onOpen={openInspection}
                onDelete={setDeletionId}
              />
            )}
          />
        )}
        {inspectionToDelete && (
          <InspectionDeletionDialog
            inspection={inspectionToDelete}
            onClose={() => setDeletionId(null)}
          />
        )}
      </ScreenFrame>
    );
  },
);

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  list: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: BUTTON_HEIGHT + 2 * space.lg,
  },
  floatingButton: {
    alignSelf: 'flex-end',
    paddingHorizontal: 18,
    boxShadow: '0 4px 12px rgba(34, 30, 26, 0.25)',
  },
});
