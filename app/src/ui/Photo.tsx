import type { PhotoSize } from '@padel/core/contract/photos.ts';
import { buildRouteUrl } from '@padel/core/contract/route.ts';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { SERVER_ORIGIN } from '../platform/serverOrigin';
import { Icon } from './Icon';
import { createStyles } from './theme';

type PhotoProps = {
  photoId: string | null | undefined;
  size?: PhotoSize;
  style: ViewProps['style'];
  placeholder?: ReactNode;
};

/** A decorative photo. `placeholder` shows until it loads, and if it is absent or fails. */
export function Photo({ photoId, size = 'small', style, placeholder }: PhotoProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {placeholder ?? <Icon icon={ImageIcon} color="primary" />}
      {photoId ? (
        <Image
          source={{
            uri:
              SERVER_ORIGIN +
              buildRouteUrl('GET /photos/:photoId/:size', { params: { photoId, size } }),
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primarySubtle,
  },
}));
