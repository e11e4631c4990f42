import { render, screen } from '@testing-library/react-native';
import { PdfView } from '../../src/device/native/PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

const file = { uri: 'file:///cache/a.pdf', name: 'a.pdf', type: 'application/pdf' };

test("the viewer loads the file's URI", () => {
  render(<PdfView file={file} onError={jest.fn()} />);

  expect(screen.root).toHaveProp('source', { uri: file.uri });
});

test('a load error is reported', () => {
  const onError = jest.fn();
  render(<PdfView file={file} onError={onError} />);

  screen.root.props.onError(new Error('Corrupt file'));

  expect(onError).toHaveBeenCalledTimes(1);
});
