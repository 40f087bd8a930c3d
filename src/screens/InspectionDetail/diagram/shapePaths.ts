export function createRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 2,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return [
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}`,
    `v${innerHeight}${arc} ${-radius} ${radius}`,
    `h${-innerWidth}${arc} ${-radius} ${-radius}`,
    `v${-innerHeight}${arc} ${radius} ${-radius}z`,
  ].join('');
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const diameter = 2 * radius;
  return createRectanglePath(
    x - radius,
    y - radius,
    diameter,
    diameter,
    radius,
  );
}
