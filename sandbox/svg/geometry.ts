import type { SvgProps } from '../../src/services/sandbox';

export function roundLength(length: number): number {
  return Number(length.toPrecision(7));
}

export function getTransformProps(matrix: DOMMatrix | null): SvgProps {
  if (!matrix) {
    return {};
  }
  const { a, b, c, d, e, f } = matrix;
  const values = [a, b, c, d, e, f].map(value => Number(value.toFixed(5)));
  const transform = `matrix(${values.join(' ')})`;
  return transform === 'matrix(1 0 0 1 0 0)' ? {} : { transform };
}

/** Older engines return an SVGMatrix, whose `inverse` throws when singular. */
export function getPageMatrix(element: SVGGraphicsElement): DOMMatrix {
  return DOMMatrix.fromMatrix(element.getScreenCTM() ?? undefined);
}

/** The matrix from the user space of `element` to that of its parent. */
export function getLocalMatrix(element: SVGGraphicsElement): DOMMatrix | null {
  const parent = element.parentNode;
  if (!(parent instanceof SVGGraphicsElement)) {
    return element.transform.baseVal.consolidate()?.matrix ?? null;
  }
  // Page matrices also account for CSS transforms and nested viewports.
  const matrix = getPageMatrix(parent)
    .inverse()
    .multiply(getPageMatrix(element));
  return Number.isNaN(matrix.a) ? null : matrix;
}

/** Reads the named lengths in user units, whatever unit the source has. */
export function getLengthProps(element: Element, names: string[]): SvgProps {
  const props: SvgProps = {};
  for (const name of names) {
    const length: unknown = Reflect.get(element, name);
    if (length instanceof SVGAnimatedLength && element.hasAttribute(name)) {
      props[name] = roundLength(length.baseVal.value);
    }
  }
  return props;
}

export function getAttributeProps(element: Element, names: string[]): SvgProps {
  const props: SvgProps = {};
  for (const name of names) {
    const value = element.getAttribute(name)?.trim();
    if (value) {
      props[name] = value;
    }
  }
  return props;
}
