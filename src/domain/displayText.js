import { normalizeTypedText } from './text'

/** @typedef {import('@react-native-ml-kit/text-recognition').Frame} Frame */

// A word of at least this fraction of the tallest word's height could be the measured value.
const CANDIDATE_HEIGHT_RATIO = 2 / 3
// A single character within this fraction of a word's height from it could be part of that word.
const FRAGMENT_GAP_RATIO = 0.5

const UNIT_SUFFIX_PATTERN = /\s*(?:mg\s*\/?\s*[l1i|]?|%?\s*br?ac\s*%?|%)$/i
const PERCENT_BAC_PATTERN = /%\s*BAC\b|BAC\s*%|[.,] ?\d{2,4}\s*%/i
const MG_L_PATTERN = /mg/i
const VALUE_PATTERN = /^(\d) ?[.,] ?(\d{2,4})$/

const DIGITS_BY_LOOK_ALIKE = {
  O: '0', o: '0', D: '0', l: '1', I: '1', '|': '1', Z: '2', z: '2', S: '5', s: '5', b: '6', G: '6', B: '8', g: '9', q: '9'
}

/**
 * Returns the value on a detector's display as a decimal string, or null when it is missing or ambiguous.
 * No character is dropped and no decimal point is inferred, because either can lower the value.
 *
 * @param {import('@react-native-ml-kit/text-recognition').TextRecognitionResult} recognitionResult
 * @param {Frame} [region] In photo pixels. Words entirely outside it are ignored.
 * @returns {string | null}
 */
export function parseDisplayText (recognitionResult, region) {
  const words = listWords(recognitionResult)
  if (words.some(word => !word.frame)) return null

  const regionWords = words.filter(word => !region || framesIntersect(word.frame, region))
  const values = selectTallWords(regionWords).map(word => parseValue(readRow(word, words)))

  return new Set(values).size === 1 ? values[0] : null
}

/** Returns whether the text inside `region` gives %BAC as the only unit. */
export function isPercentBacDisplay (recognitionResult, region) {
  const regionText = listLines(recognitionResult)
    .filter(line => line.frame && framesIntersect(line.frame, region))
    .map(line => normalizeTypedText(line.text))
    .join(' ')
  return PERCENT_BAC_PATTERN.test(regionText) && !MG_L_PATTERN.test(regionText)
}

function listLines (recognitionResult) {
  return recognitionResult.blocks.flatMap(block => block.lines)
}

/** Returns every recognized word without its unit. Words that hold only a unit are omitted. */
function listWords (recognitionResult) {
  return listLines(recognitionResult)
    .flatMap(line => line.elements.length > 0 ? line.elements : [line])
    .map(({ text, frame }) => ({ text: normalizeTypedText(text).replace(UNIT_SUFFIX_PATTERN, ''), frame }))
    .filter(word => word.text !== '')
}

function selectTallWords (words) {
  const maximumHeight = Math.max(...words.map(word => word.frame.height))
  return words.filter(word => isTall(word, maximumHeight))
}

function isTall (word, referenceHeight) {
  return word.frame.height >= referenceHeight * CANDIDATE_HEIGHT_RATIO
}

// ML Kit splits widely spaced digits across words, lines and blocks, so rows are rebuilt from the frames.
function readRow (anchorWord, words) {
  return words
    .filter(word => overlapVertically(word.frame, anchorWord.frame))
    .filter(word => isTall(word, anchorWord.frame.height) || isFragmentOf(word, anchorWord))
    .sort((first, second) => first.frame.left - second.frame.left)
    .map(word => word.text)
    .join(' ')
}

function isFragmentOf (word, anchorWord) {
  return word.text.length === 1 &&
    getHorizontalGap(word.frame, anchorWord.frame) <= anchorWord.frame.height * FRAGMENT_GAP_RATIO
}

function parseValue (rowText) {
  const mappedText = Array.from(rowText, character => DIGITS_BY_LOOK_ALIKE[character] ?? character).join('')
  const match = VALUE_PATTERN.exec(mappedText)
  return match ? `${match[1]}.${match[2]}` : null
}

function framesIntersect (first, second) {
  return overlapVertically(first, second) && getHorizontalGap(first, second) < 0
}

function overlapVertically (first, second) {
  return first.top < second.top + second.height && second.top < first.top + first.height
}

/** The result is negative when the frames overlap. */
function getHorizontalGap (first, second) {
  return Math.max(first.left, second.left) - Math.min(first.left + first.width, second.left + second.width)
}
