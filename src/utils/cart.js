import { MAX_LINE_COUNT, MAX_LINE_QUANTITY } from '../constants/store';
import { formatCents } from './money';
import { formatLineTitle } from './storeText';

/** A cart line has the fields of an order line, and the last known `stock`. */
export const createCartLine = (product, variant, qty) => ({
  productId: product.id,
  variantId: variant.id,
  name: product.name,
  variantLabel: variant.label,
  imageUrl: product.images[0] ?? null,
  priceCents: product.priceCents,
  stock: variant.stock,
  qty,
});

export const getMaxQuantity = (stock) => Math.min(stock, MAX_LINE_QUANTITY);

export const countUnits = (lines) => lines.reduce((count, line) => count + line.qty, 0);

export const calculateTotalCents = (lines) =>
  lines.reduce((total, line) => total + line.qty * line.priceCents, 0);

export const getQuantity = (lines, variantId) =>
  lines.find((line) => line.variantId === variantId)?.qty ?? 0;

const removeEmptyLines = (lines) => lines.filter((line) => line.qty > 0);

/** A `qty` of 0 removes the line. */
export const setQuantity = (lines, variantId, qty) =>
  removeEmptyLines(lines.map((line) => (line.variantId === variantId ? { ...line, qty } : line)));

/** An existing line keeps its price, so that listCartChanges reports a different one. */
export const addLine = (lines, newLine) => {
  const currentQty = getQuantity(lines, newLine.variantId);
  if (currentQty === 0) return [...lines, newLine];
  const qty = Math.min(currentQty + newLine.qty, getMaxQuantity(newLine.stock));
  return setQuantity(lines, newLine.variantId, qty);
};

/** Adds the order lines whose variant is not in the cart, up to MAX_LINE_COUNT lines. */
export const addOrderLines = (lines, orderLines) => {
  const newLines = orderLines
    .filter((line) => getQuantity(lines, line.variantId) === 0)
    // The stock is unknown until the cart requests it.
    .map((line) => ({ ...line, stock: MAX_LINE_QUANTITY }));
  return [...lines, ...newLines].slice(0, MAX_LINE_COUNT);
};

/** Keeps the units that were added after the order was placed. */
export const subtractLines = (lines, orderLines) =>
  removeEmptyLines(
    lines.map((line) => ({ ...line, qty: line.qty - getQuantity(orderLines, line.variantId) })),
  );

const listLineChanges = (line, variant) => {
  const title = formatLineTitle(line);
  if (!variant) return [`${title} is no longer sold.`];
  if (variant.stock === 0) return [`${title} has sold out.`];
  const changes = [];
  if (variant.stock < line.qty) changes.push(`${title} has only ${variant.stock} left.`);
  if (variant.priceCents !== line.priceCents) {
    const [oldPrice, newPrice] = [line.priceCents, variant.priceCents].map(formatCents);
    changes.push(`${title} went from ${oldPrice} to ${newPrice}.`);
  }
  return changes;
};

export const findVariant = (variants, line) => variants.find(({ id }) => id === line.variantId);

/** Returns a sentence for each difference between `lines` and the server's current `variants`. */
export const listCartChanges = (lines, variants) =>
  lines.flatMap((line) => listLineChanges(line, findVariant(variants, line)));

export const applyCartChanges = (lines, variants) =>
  removeEmptyLines(
    lines.map((line) => {
      const { priceCents, stock } = findVariant(variants, line) ?? { stock: 0 };
      return { ...line, priceCents, stock, qty: Math.min(line.qty, stock) };
    }),
  );
