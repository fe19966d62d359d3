export { SkiaShapes as ShapeCanvas } from './SkiaShapes';
