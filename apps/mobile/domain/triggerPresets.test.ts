import { addKeywords, findTriggerByName } from './customTriggers';
import { findCustomTriggerMatches } from './keywords';
import { TRIGGER_PRESETS } from './triggerPresets';

describe.each(TRIGGER_PRESETS)('$name', (preset) => {
  it('has a name that no built-in trigger has', () => {
    expect(findTriggerByName(preset.name, [])).toBeUndefined();
  });

  it('has distinct keywords that the editor accepts', () => {
    const { keywords } = addKeywords([preset.name], preset.keywords.join(','));

    expect(keywords).toEqual([preset.name, ...preset.keywords]);
  });

  it('matches each of its keywords', () => {
    const matches = findCustomTriggerMatches(preset.keywords.join(', '), { ...preset, id: 'id' });

    expect(matches.map((match) => match.keyword)).toEqual(preset.keywords);
  });
});
