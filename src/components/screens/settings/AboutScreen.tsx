import { type ReactElement, use } from 'react';
import { Image, StyleSheet } from 'react-native';
import { moviesApi } from '../../../state/api/movies';
import { useAppSelector } from '../../../state/hooks';
import { updateAdvice } from '../../../utils/versions/updateAdvice';
import { PosterServer } from '../../tape/Poster';
import { SleeveFan } from '../../tape/SleeveFan';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function AboutScreen(): ReactElement {
  const { data } = moviesApi.useAboutQuery();
  const server = use(PosterServer);
  const advice = useAppSelector(({ session }) => updateAdvice(session.serverLevel));
  return (
    <Screen title="About">
      <SleeveFan />
      <Text variant="title">VHS Collection Tracker {data?.version}</Text>
      {advice ? <Notice kind="warning" text={advice} /> : null}
      <Text tone="muted">No ads and no tracking. The app talks only to {server}.</Text>
      <Section title="Credits">
        {data?.tmdb_logo && (
          <Image
            role="img"
            aria-label="TMDB"
            source={{ uri: `${server}/posters/tmdb-logo.png` }}
            resizeMode="contain"
            style={styles.logo}
          />
        )}
        <Text>
          This product uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise
          approved by TMDB.
        </Text>
        <Text tone="muted">
          The typefaces are Public Sans and VT323, under the SIL Open Font License. The icons are
          Lucide’s.
        </Text>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { width: 140, height: 48 } });
