export { Circle, Ellipse, G, Line, Path, Rect, Svg, Text } from 'react-native-svg';
