import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '../../theme';
import type { PdfViewProps } from '../types';

const FIT_WIDTH = 0;

export function PdfView({ file, onError }: PdfViewProps) {
  return (
    <Pdf style={styles.pdf} source={{ uri: file.uri }} fitPolicy={FIT_WIDTH} trustAllCerts={false} onError={onError} />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: colors.background },
});
