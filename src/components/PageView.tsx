import { memo, useMemo } from 'react';
import Svg, { Image, Path, Rect, Text } from 'react-native-svg';
import type { Page } from '../printing/layout/page';
import {
  convertPageToSvgShapes,
  SYSTEM_FONT_SIZE,
  type SvgShape,
} from '../printing/render/svgShapes';
import { palette } from '../ui/tokens';

type Props = { page: Page; width: number; onImageLoad?: () => void };

/** Draws a laid-out page on white paper, in either color scheme. */
export const PageView = memo(function PageSvg({
  page,
  width,
  onImageLoad,
}: Props) {
  const shapes = useMemo(() => convertPageToSvgShapes(page), [page]);
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * page.heightMm) / page.widthMm}
      viewBox={`0 0 ${page.widthMm} ${page.heightMm}`}
    >
      <Rect width={page.widthMm} height={page.heightMm} fill={palette.white} />
      {shapes.map((shape, index) => renderShape(shape, index, onImageLoad))}
    </Svg>
  );
});

function renderShape(shape: SvgShape, index: number, onImageLoad?: () => void) {
  switch (shape.kind) {
    case 'path':
      return (
        <Path
          key={index}
          d={shape.path}
          fill={shape.color}
          transform={shape.transform}
        />
      );
    case 'systemText':
      return (
        <Text
          key={index}
          fontFamily="sans-serif"
          fontSize={SYSTEM_FONT_SIZE}
          fontWeight={shape.isBold ? 'bold' : 'normal'}
          fill={shape.color}
          transform={shape.transform}
        >
          {shape.text}
        </Text>
      );
    case 'image':
      return (
        <Image
          key={index}
          href={`data:image/png;base64,${shape.logo.pngBase64}`}
          x={shape.xMm}
          y={shape.yMm}
          width={shape.widthMm}
          height={shape.heightMm}
          onLoad={onImageLoad}
        />
      );
  }
}
