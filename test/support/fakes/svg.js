// Plain host elements. The library's classes compute native drawing props, which no test reads.
export const Circle = 'SvgCircle';
export const ClipPath = 'SvgClipPath';
export const Defs = 'SvgDefs';
export const Ellipse = 'SvgEllipse';
export const G = 'SvgGroup';
export const Line = 'SvgLine';
export const LinearGradient = 'SvgLinearGradient';
export const Path = 'SvgPath';
export const Polygon = 'SvgPolygon';
export const Polyline = 'SvgPolyline';
export const RadialGradient = 'SvgRadialGradient';
export const Rect = 'SvgRect';
export const Stop = 'SvgStop';
export const Svg = 'Svg';
export const Text = 'SvgText';

export default Svg;
