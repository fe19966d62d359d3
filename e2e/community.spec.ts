import {
  button,
  expect,
  expectAccessible,
  field,
  openTab,
  part,
  restartOffline,
  test,
  text,
} from './support/fixtures';
import { expectPictureLoaded, pickPhoto } from './support/photos';

test('a member posts a photo, another likes and comments, and the feed reads offline', async ({
  program,
  open,
}) => {
  const coach = await program.addCoach();
  const members = [await program.addPatient(coach), await program.addPatient(coach)];
  const [author, reader] = await Promise.all(members.map(member => open(member)));
  await button(author, 'Community').click();
  await button(author, 'New post').click();
  await button(author, 'Post').click();
  await expect(text(author, 'Write a post of 1 to 2,000 characters.')).toBeVisible();
  await field(author, 'Your post').fill('<b>My first 5 km</b>');
  await pickPhoto(author);
  await expect(button(author, 'Remove photo')).toBeVisible();
  await button(author, 'Post').click();
  await expect(part(author, 'post')).toBeVisible();

  await button(reader, 'Community').click();
  await expectPictureLoaded(reader, /Photo from/);
  await reader.getByRole('switch', { name: 'Like' }).click();
  await expectAccessible(reader);
  await button(reader, 'Comment').click();
  await field(reader, 'Write a comment').fill('Well done!');
  await button(reader, 'Send').click();
  await expect(button(reader, 'Delete comment')).toBeVisible();

  const reconnect = await restartOffline(reader);
  await button(reader, 'Community').click();
  await expect(part(reader, 'post')).toContainText(/<b>My first 5 km<\/b>.*1 like/);

  await button(author, 'Post options').click();
  await button(author, 'Delete post').click();
  await button(author, 'Delete').click();
  await expect(text(author, 'No posts yet')).toBeVisible();
  await reconnect();
  await expect(text(reader, 'No posts yet')).toBeVisible();
});

test("acceptance 11: three reports move a post from the feed to the coach's queue", async ({
  program,
  open,
}) => {
  const coach = await program.addCoach();
  const members = [];
  while (members.length < 4) members.push(await program.addPatient(coach));
  const author = members.pop();
  await author.post('/posts', { body: 'Buy my slimming tea' });
  const [desk, ...phones] = await Promise.all([coach, ...members].map(member => open(member)));

  for (const phone of phones) {
    await button(phone, 'Community').click();
    await button(phone, 'Post options').click();
    await button(phone, 'Report post').click();
    await field(phone, 'What is wrong with it?').fill('Advertising');
    await button(phone, 'Send report').click();
    await expect(text(phone, 'Thank you. A coach will take a look.')).toBeVisible();
  }
  await expect(text(phones[2], 'No posts yet')).toBeVisible();

  await openTab(desk, 'Moderation');
  await expect(text(desk, 'Buy my slimming tea')).toBeVisible();
  await expect(text(desk, '3 reports')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Restore').click();
  await expect(text(desk, 'Nothing to review')).toBeVisible();
  expect((await author.get('/posts')).body.posts).toHaveLength(1);
});
