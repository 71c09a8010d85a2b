import { createContext, type ReactElement, use } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import type { Movie } from '../../utils/contract/api/movie';
import { POSTER_SIZES } from '../../utils/contract/api/movieSearch';
import { Sleeve } from './Sleeve';

/** The API's address, which posters come from. */
export const PosterServer = createContext('');

interface Props {
  movie: Pick<Movie, 'title' | 'poster_path'>;
  width: number;
  /** No title is printed beside it, so a screen reader should say it. */
  standsAlone?: boolean;
}

/** The poster lies over a drawn sleeve, which shows while it loads, offline, and if there is none. */
export function Poster({ movie: { title, poster_path }, width, standsAlone }: Props): ReactElement {
  // Beyond twice the points, more pixels cost data and show nothing.
  const pixels = width * Math.min(PixelRatio.get(), 2);
  const size = POSTER_SIZES.find((name) => Number(name.slice(1)) >= pixels * 0.8) ?? 'w780';
  const uri = poster_path && `${use(PosterServer)}/posters/${size}${poster_path}`;
  return (
    <View
      {...(standsAlone ? { role: 'img', 'aria-label': title } : { 'aria-hidden': true })}
      style={[styles.cover, { width, height: Math.round(width * 1.5) }]}
    >
      <Sleeve title={title} width={width} />
      {/* The key keeps a recycled row from showing the last film's poster. */}
      {uri ? <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { borderRadius: 4, overflow: 'hidden' } });
