import { chainOf } from '../recipes';
import { runJob } from './run-job';
import { ValueCache } from './value-cache';

const meter = { spend() {}, progress() {} };
const fresh = () => ({ cache: new ValueCache(), meter });

/** Evaluates `first`, and then `next` on each result. */
function repeat(first, next, times) {
  const setting = fresh();
  const evaluate = (text, ans) =>
    runJob('evaluate', { text, locale: 'en', angle: 'deg', places: 10, ans }, setting);
  const outcomes = [evaluate(first)];
  while (outcomes.length <= times) outcomes.push(evaluate(next, outcomes.at(-1).output.recipe));
  return outcomes;
}

const longestChain = (outcomes) =>
  Math.max(...outcomes.map(({ output }) => chainOf(output.recipe).length));

test('a small exact ans becomes its digits', () => {
  const outcomes = repeat('-1/3', 'ans-1', 20);
  expect(outcomes.at(-1).output.recipe.ans.expression).toBe('-58/3');
  expect(longestChain(outcomes)).toBe(2);
});

test('a long run on a large value stays bounded, and computes again from nothing', () => {
  const outcomes = repeat('10^5000', 'ans+1', 600);
  expect(longestChain(outcomes)).toBe(250);
  const { recipe } = outcomes.at(-1).output;
  const input = { recipe, part: 10, places: 0, start: 4996, count: 9 };
  expect(runJob('digits', input, fresh()).output).toBe('00600');
});

test('a run of approximations is refused at the limit, never rounded', () => {
  const outcomes = repeat('sqrt(2)', 'ans+1', 250);
  expect(outcomes[249].output.summary.decimal).toMatchObject({
    whole: { head: '250' },
    fraction: '4142135624',
  });
  expect(outcomes[250].failure).toEqual({ code: 'answerChainTooLong' });
});
