import { OptionSheet, type Option, type SheetProps } from '@/components/shared';

const ENCODINGS: Option<string>[] = [
  { value: 'utf-8', label: 'Unicode (UTF-8)', description: 'Google Sheets, Numbers, “CSV UTF-8”' },
  {
    value: 'windows-1252',
    label: 'Western (Windows)',
    description: "Excel's plain “CSV” on Windows",
  },
  { value: 'macintosh', label: 'Western (Mac)', description: "Excel's plain “CSV” on a Mac" },
  { value: 'windows-1256', label: 'Arabic', description: 'Windows-1256' },
  { value: 'windows-1257', label: 'Baltic', description: 'Windows-1257' },
  { value: 'windows-1250', label: 'Central European', description: 'Windows-1250' },
  { value: 'gb18030', label: 'Chinese, simplified', description: 'GBK, GB 18030' },
  { value: 'big5', label: 'Chinese, traditional', description: 'Big5' },
  { value: 'windows-1251', label: 'Cyrillic', description: 'Windows-1251' },
  { value: 'windows-1253', label: 'Greek', description: 'Windows-1253' },
  { value: 'windows-1255', label: 'Hebrew', description: 'Windows-1255' },
  { value: 'shift_jis', label: 'Japanese', description: 'Shift JIS' },
  { value: 'euc-kr', label: 'Korean', description: 'EUC-KR' },
  { value: 'windows-874', label: 'Thai', description: 'Windows-874' },
  { value: 'windows-1254', label: 'Turkish', description: 'Windows-1254' },
  { value: 'utf-16le', label: 'Unicode (UTF-16)', description: 'Some attendance terminals' },
  { value: 'windows-1258', label: 'Vietnamese', description: 'Windows-1258' },
];

export function getEncodingLabel(encoding: string): string | undefined {
  return ENCODINGS.find(({ value }) => value === encoding)?.label;
}

interface EncodingSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  value: string;
  onSelect: (encoding: string) => void;
}

export function EncodingSheet(props: EncodingSheetProps) {
  return <OptionSheet {...props} title="Text encoding" options={ENCODINGS} />;
}
