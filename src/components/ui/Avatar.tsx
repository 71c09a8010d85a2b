import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { themedStyles } from './theme';

export function Avatar({ username, size = 40 }: { username: string; size?: number }): ReactElement {
  return (
    <View aria-hidden style={[useStyles().disc, { width: size, height: size }]}>
      <Text variant={size > 48 ? 'hero' : 'strong'} tone="accentText" allowFontScaling={false}>
        {username.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    borderRadius: 999,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentWash,
  },
}));
