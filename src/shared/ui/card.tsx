import { Link, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { classes } from '../lib/classes';

const CARD = 'gap-sm rounded-card border border-hairline bg-page p-lg';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View {...props} className={classes(CARD, className)} />;
}

interface LinkProps {
  href: Href;
  children: ReactNode;
  /** Only where the content does not read well aloud. */
  label?: string;
  className?: string;
}

/** Any block that opens another screen. */
export function LinkArea({
  href,
  children,
  label,
  className,
}: LinkProps): ReactNode {
  return (
    <Link href={href} push asChild>
      <Pressable
        aria-label={label}
        className={classes('min-h-touch active:opacity-70', className)}
      >
        {children}
      </Pressable>
    </Link>
  );
}

export function LinkCard({ className, ...props }: LinkProps): ReactNode {
  return <LinkArea {...props} className={classes(CARD, className)} />;
}
