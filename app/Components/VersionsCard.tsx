import { View } from 'react-native';
import { SPACE, TARGET } from '@Constants/Theme';
import { SYNC } from '@Constants/Wording/sync';
import { useSegments } from '@Hooks/usePlatform';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { AppText, Caption } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Dot } from './Dot';
import { shieldTap } from './TapShield';

interface Version {
  text: string;
  /** Left out for what has no colour, such as a pulse's note. */
  segmentId?: string | null;
  isReadOnly?: boolean;
}

interface VersionsCardProps {
  title: string;
  versions: Version[];
  display?: (text: string) => string;
  onKeep: (text: string) => void;
  onOpen?: () => void;
}

/** Every version of something in conflict, for the user to keep one. */
export function VersionsCard({ title, versions, display, onKeep, onOpen }: VersionsCardProps) {
  const styles = useStyles();
  const palette = useTheme();
  const segments = useSegments();
  const colourOf = (segmentId: string | null) =>
    segments.find(({ id }) => id === segmentId)?.colour ?? palette.rule;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.row}>
        <Caption style={styles.words}>{title}</Caption>
        {onOpen && (
          <Button
            kind="link"
            label={SYNC.open}
            aria-label={`${SYNC.open} ${title}`}
            onPress={onOpen}
          />
        )}
      </View>
      {versions.map(({ text, segmentId, isReadOnly }) => {
        const words = text ? (display?.(text) ?? text) : SYNC.emptyVersion;
        return (
          <View key={text} style={styles.row}>
            {segmentId !== undefined && <Dot colour={colourOf(segmentId)} />}
            <AppText selectable ink={text ? undefined : 'muted'} style={styles.words}>
              {words}
            </AppText>
            {!isReadOnly && (
              <Button
                kind="plain"
                label={SYNC.keep}
                aria-label={`${SYNC.keep} ${words}`}
                onPress={() => {
                  shieldTap();
                  onKeep(text);
                }}
                style={styles.keep}
              />
            )}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles(() => ({
  card: { gap: SPACE.xs, paddingVertical: SPACE.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  words: { flex: 1 },
  keep: { minHeight: TARGET },
}));
