import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FoundMovie } from '../../utils/contract/api/movieSearch';
import type { MovieResults } from '../../utils/movieResults';
import { SearchField } from '../ui/Field';
import { Row } from '../ui/layout';
import { Sheet } from '../ui/sheets/Sheet';
import { GUTTER } from '../ui/theme';
import { MovieResultList, ProviderNotice } from './MovieResultList';

interface Props {
  title: string;
  text: string;
  onType: (text: string) => void;
  results: MovieResults;
  onChoose: (movie: FoundMovie) => void;
  onClose: () => void;
  /** Other ways out, below the results. */
  children?: ReactNode;
}

export function MoviePicker({
  title,
  text,
  onType,
  results,
  onChoose,
  onClose,
  children,
}: Props): ReactElement {
  return (
    <Sheet
      fixed
      title={title}
      onClose={onClose}
      footer={
        <>
          <ProviderNotice results={results} />
          {children}
        </>
      }
    >
      <Row style={styles.search}>
        <SearchField label="Search by title" value={text} onChange={onType} />
      </Row>
      <MovieResultList results={results} onChoose={onChoose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER } });
