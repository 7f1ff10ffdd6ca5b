import { GALLERY_SIZE, HEADER_HEIGHT } from '@padel/core/design/tokens.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ComponentRef, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout/Layout';
import { Photo } from '../../ui/Photo';
import { Text } from '../../ui/Text';
import { createStyles, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function ClubGallery({ photoIds }: { photoIds: readonly string[] }) {
  const { t } = useTranslation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [photoIndex, setPhotoIndex] = useState(0);
  const styles = useStyles();

  const position = `${photoIndex + 1} / ${photoIds.length}`;
  const showNextPhoto = () =>
    scrollRef.current?.scrollTo({ x: ((photoIndex + 1) % photoIds.length) * size.width });
  if (photoIds.length === 0)
    return (
      <View style={styles.emptyGallery}>
        <View style={styles.contentEdge} />
      </View>
    );
  return (
    <View
      style={styles.gallery}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <ScrollView
        ref={scrollRef}
        role="group"
        aria-label={t('courts.photos')}
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPhotoIndex(Math.round(nativeEvent.contentOffset.x / Math.max(1, size.width)))
        }
      >
        {photoIds.map((photoId, index) => (
          <Photo
            key={photoId}
            photoId={index <= photoIndex + 1 ? photoId : null}
            size="large"
            style={size}
          />
        ))}
      </ScrollView>
      {photoIds.length > 1 && (
        <Touchable
          aria-label={joinDetails(t('courts.nextPhoto'), position)}
          onPress={showNextPhoto}
          style={styles.nextButton}
        >
          <Row gap={4} style={styles.position}>
            <Text variant="captionStrong" color="onInk">
              {position}
            </Text>
            <Icon icon={ChevronRight} color="onInk" size={14} />
          </Row>
        </Touchable>
      )}
      <View style={styles.contentEdge} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  gallery: { width: '100%', ...GALLERY_SIZE },
  emptyGallery: { height: HEADER_HEIGHT + 16, backgroundColor: colors.court },
  nextButton: { position: 'absolute', right: 4, bottom: 12, padding: 12 },
  position: {
    paddingLeft: 8,
    paddingRight: 4,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
    backgroundColor: colors.ink,
  },
  // The rounded top of the content under the gallery.
  contentEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -4,
    height: 16,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
}));
