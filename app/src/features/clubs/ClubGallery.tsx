import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ComponentRef, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout/Layout';
import { Photo } from '../../ui/Photo';
import { RADIUS } from '../../ui/theme';

export function ClubGallery({ photoIds }: { photoIds: readonly string[] }) {
  const { t } = useTranslation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [photoIndex, setPhotoIndex] = useState(0);
  if (photoIds.length === 0) return null;

  const scrollByPhotos = (step: number) =>
    scrollRef.current?.scrollTo({
      x: ((photoIndex + step + photoIds.length) % photoIds.length) * size.width,
    });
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
        <Row justify="space-between" align="flex-end" style={styles.controls}>
          <IconButton
            icon={ChevronLeft}
            label={t('courts.previousPhoto')}
            isOutlined
            onPress={() => scrollByPhotos(-1)}
          />
          <Badge label={`${photoIndex + 1} / ${photoIds.length}`} />
          <IconButton
            icon={ChevronRight}
            label={t('courts.nextPhoto')}
            isOutlined
            onPress={() => scrollByPhotos(1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: {
    width: '100%',
    aspectRatio: 2.2,
    maxHeight: 220,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  controls: { position: 'absolute', left: 8, right: 8, bottom: 8, pointerEvents: 'box-none' },
});
