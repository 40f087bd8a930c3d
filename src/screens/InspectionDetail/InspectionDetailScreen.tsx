import { observer } from 'mobx-react-lite';
import {
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderTextButton } from '../../components/HeaderTextButton';
import { InspectionDeletionButton } from '../../components/InspectionDeletionButton';
import { PhotoGrid } from '../../components/PhotoGrid';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useOpenedInspection } from '../../hooks/useOpenedInspection';
import type { Photo } from '../../models/photo';
import type { StackScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { InspectionActions } from './InspectionActions';
import { InspectionFacts } from './InspectionFacts';
import { InspectionOverview } from './InspectionOverview';
import { NoPhotosCard } from './NoPhotosCard';

/** Past this offset the large title is out of view, and the header shows it. */
const HEADER_TITLE_SCROLL_OFFSET = 36;

export const InspectionDetailScreen = observer(function InspectionDetailScreen({
  navigation,
  route,
}: StackScreenProps<'InspectionDetail'>): ReactElement {
  const { inspectionId } = route.params;
  const opened = useOpenedInspection(inspectionId);
  const [isScrolled, setIsScrolled] = useState(false);
  const headerTitle = isScrolled && opened ? opened.inspection.title : '';

  useLayoutEffect(() => {
    navigation.setOptions({
      title: headerTitle,
      headerRight: () => (
        <HeaderTextButton
          label="Edit"
          onPress={() =>
            navigation.navigate('EditInspection', { inspectionId })
          }
        />
      ),
    });
  }, [headerTitle, inspectionId, navigation]);

  const openPhoto = useCallback(
    ({ id: photoId }: Photo) =>
      navigation.navigate('PhotoDetail', { inspectionId, photoId }),
    [inspectionId, navigation],
  );

  if (!opened) {
    return <ScreenFrame />;
  }
  const { inspection, photos } = opened;
  return (
    <ScreenFrame footer={<InspectionActions inspection={inspection} />}>
      <PhotoGrid
        photos={photos}
        sideMargin={space.lg}
        onPressPhoto={openPhoto}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(
            nativeEvent.contentOffset.y > HEADER_TITLE_SCROLL_OFFSET,
          )
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <InspectionOverview {...opened} onOpenPhoto={openPhoto} />
        }
        ListFooterComponent={
          <View style={styles.trailer}>
            {inspection.photoIds.length === 0 && <NoPhotosCard />}
            <InspectionFacts inspection={inspection} />
            <InspectionDeletionButton inspection={inspection} />
          </View>
        }
      />
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  trailer: { gap: space.md, paddingTop: space.sm },
});
