import {Text, type TextProps} from '@/shared/ui/Text';

const MAX_LARGE_NAME_LENGTH = 24;

export function isLongName(name: string): boolean {
  return name.length > MAX_LARGE_NAME_LENGTH;
}

/** The name of a customer or destination as a title. A long name is set smaller. */
export function StopName({name, ...textProps}: TextProps & {name: string}) {
  return (
    <Text variant={isLongName(name) ? 'heading' : 'title'} {...textProps}>
      {name}
    </Text>
  );
}
