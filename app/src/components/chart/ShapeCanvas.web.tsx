import { lazy, Suspense } from 'react';
import { ErrorBoundary } from '../ui';
import { SvgShapes } from './SvgShapes';
import type { CanvasProps } from './types';

// In a browser Skia's engine must have loaded before its module is imported.
const SkiaShapes = lazy(async () => {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: file => `/${file}` });
  return { default: (await import('./SkiaShapes')).SkiaShapes };
});

/** The same shapes are drawn in SVG while Skia loads, and if it cannot: offline, or without WebGL. */
export function ShapeCanvas(props: CanvasProps) {
  const standIn = <SvgShapes {...props} />;
  return (
    <ErrorBoundary fallback={standIn}>
      <Suspense fallback={standIn}>
        <SkiaShapes {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
