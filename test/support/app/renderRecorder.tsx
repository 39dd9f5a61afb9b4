import { screen } from '@testing-library/react-native';
import { Profiler, type PropsWithChildren } from 'react';

type HostElement = typeof screen.root;

function listTexts(node: any): string[] {
  if (typeof node === 'string') return [node];
  return (Array.isArray(node) ? node : (node?.children ?? [])).flatMap(listTexts);
}

/** Records the texts on screen at each commit that React's profiler reports under `Wrapper`. */
export function createRenderRecorder() {
  const frames: string[][] = [];

  function recordFrame() {
    // The first commit happens inside `render`, before `screen` is available.
    if (!screen.isDetached) frames.push(listTexts(screen.toJSON()));
  }

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <Profiler id="app" onRender={recordFrame}>
        {children}
      </Profiler>
    );
  }

  return { Wrapper, frames };
}

function listHostElements(): HostElement[] {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
}

/** The text of a `Text` element; the type of any other. */
function describeElement({ type, children }: HostElement): string {
  return String(type) === 'Text' ? children.join('') : `<${String(type)}>`;
}

/** The native elements that React renders during `action`: each render creates new props. */
export async function listRenderedElements(action: () => Promise<void>): Promise<string[]> {
  const previousProps = new Set(listHostElements().map((element) => element.props));
  await action();
  return listHostElements()
    .filter((element) => !previousProps.has(element.props))
    .map(describeElement);
}
