import { ABOUT_ME, AGENDA, ALL_PARTS_OPTIONS } from '../../dev/seeds/seedConsultation';
import { OWN_PHRASE } from '../../dev/seeds/seedPhrases';
import { createEmptyRepositories, exportAndRestore } from '../../test/exportAndRestore';

describe('export and restore', () => {
  it.each([
    ['aboutMe', ABOUT_ME],
    ['agenda', AGENDA],
    ['phraseOrder', [OWN_PHRASE.id, 'work-001:0']],
  ])('keep %s', async (kindName, value) => {
    const source = createEmptyRepositories();
    await source[kindName].updateValue(() => value);

    const restored = await exportAndRestore(source);

    expect(await restored[kindName].readValue()).toEqual(value);
  });

  it('keep own phrases', async () => {
    const source = createEmptyRepositories();
    await source.ownPhrases.saveRecord(OWN_PHRASE);

    const restored = await exportAndRestore(source);

    expect(await restored.ownPhrases.readAll()).toEqual([OWN_PHRASE]);
  });

  it("add the file's report options without turning the phone's item 9 back on", async () => {
    const [source, target] = [createEmptyRepositories(), createEmptyRepositories()];
    await source.reportOptions.writeFields(ALL_PARTS_OPTIONS);
    await target.reportOptions.writeFields({ itemNine: false });

    await exportAndRestore(source, target);

    expect(await target.reportOptions.readFields()).toEqual({
      ...ALL_PARTS_OPTIONS,
      itemNine: false,
    });
  });

  it('join the items of two agendas', async () => {
    const [source, target] = [createEmptyRepositories(), createEmptyRepositories()];
    await source.agenda.updateValue(() => AGENDA);
    await target.agenda.updateValue(() => ['Ansiedade', AGENDA[0]]);

    await exportAndRestore(source, target);

    expect(await target.agenda.readValue()).toEqual(['Ansiedade', ...AGENDA]);
  });
});
