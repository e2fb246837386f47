import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../pdfView';

const FIT_PAGE_WIDTH = 0;

export function NativePdfView({ uri, onPageChange, onLinkPress, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      style={styles.document}
      fitPolicy={FIT_PAGE_WIDTH}
      // The default of true turns certificate validation off.
      trustAllCerts={false}
      onPageChanged={onPageChange}
      onPressLink={onLinkPress}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({ document: { flex: 1, backgroundColor: 'transparent' } });
