surah: 32
name: { ar: السجدة, en: as-Sajdah }
verses:
  1:
    plain: الم
    meaning: >-
      Alif Lam Mim.
  2:
    plain: تنزيل الكتاب لا ريب فيه من رب العالمين
    meaning: >-
      The sending down of the Book, in which there is no doubt, is from the Lord of the worlds.
  3:
    plain: أم يقولون افتراه بل هو الحق من ربك لتنذر قوما ما أتاهم من نذير من قبلك لعلهم يهتدون
    meaning: >-
      Or is their claim that he invented it? No, it is the truth, come from your Lord so that you
      may give warning to a people whom no warner reached before you, and they may find the way.
  4:
    plain: الله الذي خلق السماوات والأرض وما بينهما في ستة أيام ثم استوى على العرش ما لكم من دونه من ولي ولا شفيع أفلا تتذكرون
    meaning: >-
      Allah is the One who created the heavens, the earth and all that lies between them in six
      days, and then rose over the Throne. Apart from Him you have no protector and no one to
      intercede. Will you not take heed, then?
  5:
    plain: يدبر الأمر من السماء إلى الأرض ثم يعرج إليه في يوم كان مقداره ألف سنة مما تعدون
    meaning: >-
      From heaven down to earth He directs every affair; then it goes up to Him in a day whose
      length is a thousand years as you count them.
  6:
    plain: ذلك عالم الغيب والشهادة العزيز الرحيم
    meaning: >-
      Such is the Knower of the unseen and the seen, the Almighty, the Most Merciful,
  7:
    plain: الذي أحسن كل شيء خلقه وبدأ خلق الإنسان من طين
    meaning: >-
      who made well everything that He created, and began the creation of the human being from
      clay.
  8:
    plain: ثم جعل نسله من سلالة من ماء مهين
    meaning: >-
      Then He made his offspring from an extract of lowly fluid.
  9:
    plain: ثم سواه ونفخ فيه من روحه وجعل لكم السمع والأبصار والأفئدة قليلا ما تشكرون
    meaning: >-
      Then He gave him his proper form and breathed into him of His spirit. And He gave you
      hearing, sight and hearts. How little thanks you give!
  10:
    plain: وقالوا أإذا ضللنا في الأرض أإنا لفي خلق جديد بل هم بلقاء ربهم كافرون
    meaning: >-
      They say, “Once we have vanished into the earth, are we really to be created anew?” In
      truth, they disbelieve in the meeting with their Lord.
  11:
    plain: قل يتوفاكم ملك الموت الذي وكل بكم ثم إلى ربكم ترجعون
    meaning: >-
      Say, “The angel of death, who has been given charge of you, will take your souls; then you
      will be brought back to your Lord.”
  12:
    plain: ولو ترى إذ المجرمون ناكسو رءوسهم عند ربهم ربنا أبصرنا وسمعنا فارجعنا نعمل صالحا إنا موقنون
    meaning: >-
      Were you to see the guilty, standing with lowered heads in their Lord’s presence: “Our Lord,
      we have seen and we have heard. Return us, then, to do what is right. We are certain now.”
  13:
    plain: ولو شئنا لآتينا كل نفس هداها ولكن حق القول مني لأملأن جهنم من الجنة والناس أجمعين
    meaning: >-
      Had it been Our will, each soul would have received its guidance from Us. But the word from
      Me has come due: “With jinn and people, all together, I shall most surely fill Hell.”
  14:
    plain: فذوقوا بما نسيتم لقاء يومكم هذا إنا نسيناكم وذوقوا عذاب الخلد بما كنتم تعملون
    meaning: >-
      “So taste it, because you forgot that you would meet this day of yours. We too have
      forgotten you. Taste the punishment that never ends, for what you used to do.”
  15:
    plain: إنما يؤمن بآياتنا الذين إذا ذكروا بها خروا سجدا وسبحوا بحمد ربهم وهم لا يستكبرون
    meaning: >-
      The only ones who believe in Our verses are those who, on being reminded of them, fall down
      in prostration and glorify their Lord with His praise, and who are not arrogant.
  16:
    plain: تتجافى جنوبهم عن المضاجع يدعون ربهم خوفا وطمعا ومما رزقناهم ينفقون
    meaning: >-
      Their sides draw away from their beds as they call on their Lord in fear and hope, and they
      give from what We have provided for them.
  17:
    plain: فلا تعلم نفس ما أخفي لهم من قرة أعين جزاء بما كانوا يعملون
    meaning: >-
      No soul knows what delight of the eyes has been kept hidden for them, in return for what
      they used to do.
  18:
    plain: أفمن كان مؤمنا كمن كان فاسقا لا يستوون
    meaning: >-
      Is someone who was a believer, then, like someone who was rebellious? They are not equal.
  19:
    plain: أما الذين آمنوا وعملوا الصالحات فلهم جنات المأوى نزلا بما كانوا يعملون
    meaning: >-
      For those who had faith and acted righteously there are the Gardens of Refuge, to welcome
      them because of the deeds they did.
  20:
    plain: وأما الذين فسقوا فمأواهم النار كلما أرادوا أن يخرجوا منها أعيدوا فيها وقيل لهم ذوقوا عذاب النار الذي كنتم به تكذبون
    meaning: >-
      But those who rebelled will have the Fire as their home. Each time they want to get out of
      it they will be put back into it, and told, “Taste the Fire’s punishment, the one you kept
      calling a lie.”
  21:
    plain: ولنذيقنهم من العذاب الأدنى دون العذاب الأكبر لعلهم يرجعون
    meaning: >-
      We will surely give them a taste of the nearer punishment before the greater punishment, so
      that they may turn back.
  22:
    plain: ومن أظلم ممن ذكر بآيات ربه ثم أعرض عنها إنا من المجرمين منتقمون
    meaning: >-
      Who does a greater wrong than someone who is reminded of his Lord’s verses and then turns
      away from them? We will surely bring retribution on the guilty.
  23:
    plain: ولقد آتينا موسى الكتاب فلا تكن في مرية من لقائه وجعلناه هدى لبني إسرائيل
    meaning: >-
      We certainly gave Musa the Book, so have no doubt about meeting him, and We made it a guide
      for the Children of Israel.
  24:
    plain: وجعلنا منهم أئمة يهدون بأمرنا لما صبروا وكانوا بآياتنا يوقنون
    meaning: >-
      And once they had shown patience, and held Our signs as certain, We made some of them
      leaders, giving guidance at Our command.
  25:
    plain: إن ربك هو يفصل بينهم يوم القيامة فيما كانوا فيه يختلفون
    meaning: >-
      It is your Lord who will decide between them on the Day of Resurrection about the things
      over which they used to disagree.
  26:
    plain: أولم يهد لهم كم أهلكنا من قبلهم من القرون يمشون في مساكنهم إن في ذلك لآيات أفلا يسمعون
    meaning: >-
      Do they find no guidance in all the earlier generations that We destroyed, among whose homes
      they now walk? There are truly signs in that. Will they not listen, then?
  27:
    plain: أولم يروا أنا نسوق الماء إلى الأرض الجرز فنخرج به زرعا تأكل منه أنعامهم وأنفسهم أفلا يبصرون
    meaning: >-
      Have they not noticed how We lead the water to land where nothing grows, and with it bring
      out crops that feed their livestock and themselves? Will they not see, then?
  28:
    plain: ويقولون متى هذا الفتح إن كنتم صادقين
    meaning: >-
      They say, “When will this judgement come, if you are telling the truth?”
  29:
    plain: قل يوم الفتح لا ينفع الذين كفروا إيمانهم ولا هم ينظرون
    meaning: >-
      Say, “On the day of the judgement, those who disbelieved will gain nothing by their
      believing, and they will be given no more time.”
  30:
    plain: فأعرض عنهم وانتظر إنهم منتظرون
    meaning: >-
      Leave them be, then, and wait, as they themselves are waiting.
