import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

type ZoomStop = [zoom: number, value: number];

export function interpolateByZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

export function matchProperty(propertyName: string, ...values: string[]): ExpressionSpecification {
  return [
    'any',
    ...values.map((value): ExpressionSpecification => ['==', ['get', propertyName], value]),
  ];
}
