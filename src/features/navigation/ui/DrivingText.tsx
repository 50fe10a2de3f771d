import {Text, type TextProps} from '@/shared/ui/Text';

/** Text over the map. It is large already, and with unlimited scaling it would cover the road. */
export function DrivingText(props: TextProps) {
  return <Text maxFontSizeMultiplier={1.3} {...props} />;
}
