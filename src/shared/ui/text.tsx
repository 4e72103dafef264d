import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { classes } from '../lib/classes';

const VARIANTS = {
  hero: 'font-strong text-28',
  title: 'font-strong text-24',
  heading: 'font-strong text-20',
  subheading: 'font-strong text-18',
  strong: 'font-strong text-16',
  body: 'font-regular text-16',
  label: 'font-strong text-14',
  small: 'font-regular text-14',
  tag: 'font-strong text-12',
  caption: 'font-regular text-12',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
}

export function Text({
  variant = 'body',
  className,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      {...props}
      className={classes('text-ink', VARIANTS[variant], className)}
    />
  );
}
