import type { ReactNode } from 'react';
import { Loaded, type Loadable } from '../feedback/Loaded';
import { Screen } from './Screen';

interface Props<Value> {
  /** Shown until the data is there. */
  title: string;
  from: Loadable<Value>;
  /** Draws the whole screen, frame included. */
  children: (value: Value) => ReactNode;
}

/** For a screen whose header, footer or form can't be drawn without its data. */
export function LoadedScreen<Value>({ title, from, children }: Props<Value>): ReactNode {
  if (from.data !== undefined) return children(from.data);
  return (
    <Screen title={title}>
      <Loaded from={from}>{children}</Loaded>
    </Screen>
  );
}
