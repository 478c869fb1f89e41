import { View } from 'react-native';

import { colors, MAX_FONT_SCALE, sizes } from 'Assets/theme';
import { Text, Touchable } from 'UI/Primitives';
import { styles } from './styles';
import { TabIndicator } from './TabIndicator';

/**
 * The bar for @react-navigation/bottom-tabs: `tabBar={(props) => <TabBar {...props} />}`.
 * Each screen supplies `options.title` and `options.tabBarIcon({ focused, color, size })`.
 *
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 */
export function TabBar({ state, descriptors, navigation, insets }) {
    function handlePress(route, isFocused) {
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!isFocused && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
        }
    }

    return (
        <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map((route, index) => {
                const { title, tabBarIcon } = descriptors[route.key].options;
                const isFocused = index === state.index;
                const color = isFocused ? colors.link : colors.textMuted;

                return (
                    <Touchable
                        key={route.key}
                        role='tab'
                        aria-label={title}
                        aria-selected={isFocused}
                        onPress={() => handlePress(route, isFocused)}
                        style={styles.tab}
                    >
                        {tabBarIcon({ focused: isFocused, color, size: sizes.icon })}
                        <Text
                            variant='overline'
                            weight={isFocused ? 'bold' : 'medium'}
                            color={color}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                            style={styles.label}
                        >
                            {title}
                        </Text>
                    </Touchable>
                );
            })}
            <TabIndicator tabIndex={state.index} tabCount={state.routes.length} />
        </View>
    );
}
