export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const ZERO_VECTOR: Vector = {x: 0, y: 0, z: 0};

/** Returns `base + factor × vector`. */
export function addScaledVector(base: Vector, vector: Vector, factor: number): Vector {
  return {x: base.x + vector.x * factor, y: base.y + vector.y * factor, z: base.z + vector.z * factor};
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return addScaledVector(ZERO_VECTOR, vector, factor);
}

export function getDotProduct(left: Vector, right: Vector): number {
  return left.x * right.x + left.y * right.y + left.z * right.z;
}

export function getCrossProduct(left: Vector, right: Vector): Vector {
  return {
    x: left.y * right.z - left.z * right.y,
    y: left.z * right.x - left.x * right.z,
    z: left.x * right.y - left.y * right.x,
  };
}

export function getMagnitude(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}
