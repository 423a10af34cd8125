surah: 3
name: { ar: آل عمران, en: Al Imran }
verses:
  190:
    plain: إن في خلق السماوات والأرض واختلاف الليل والنهار لآيات لأولي الألباب
    meaning: >-
      In how the heavens and the earth were created, and in the way night and day follow each
      other, there are truly signs for people of understanding,
  191:
    plain: الذين يذكرون الله قياما وقعودا وعلى جنوبهم ويتفكرون في خلق السماوات والأرض ربنا ما خلقت هذا باطلا سبحانك فقنا عذاب النار
    meaning: >-
      who remember Allah as they stand, as they sit and as they lie on their sides, and who think
      deeply about the creation of the heavens and the earth: “Our Lord, You did not create this
      for nothing. Glory be to You! So protect us from the punishment of the Fire.
  192:
    plain: ربنا إنك من تدخل النار فقد أخزيته وما للظالمين من أنصار
    meaning: >-
      Our Lord, anyone You send into the Fire You have surely disgraced, and the wrongdoers have
      no one to help them.
  193:
    plain: ربنا إننا سمعنا مناديا ينادي للإيمان أن آمنوا بربكم فآمنا ربنا فاغفر لنا ذنوبنا وكفر عنا سيئاتنا وتوفنا مع الأبرار
    meaning: >-
      Our Lord, we heard someone summoning people to faith with the call, ‘Have faith in your
      Lord,’ so we believed. Our Lord, forgive our sins, then, wipe away our bad deeds, and take
      our souls in the company of the righteous.
  194:
    plain: ربنا وآتنا ما وعدتنا على رسلك ولا تخزنا يوم القيامة إنك لا تخلف الميعاد
    meaning: >-
      Our Lord, let us also have what Your messengers brought us as Your promise, and spare us
      disgrace on the Day of Resurrection. Truly, You do not break Your promise.”
  195:
    plain: فاستجاب لهم ربهم أني لا أضيع عمل عامل منكم من ذكر أو أنثى بعضكم من بعض فالذين هاجروا وأخرجوا من ديارهم وأوذوا في سبيلي وقاتلوا وقتلوا لأكفرن عنهم سيئاتهم ولأدخلنهم جنات تجري من تحتها الأنهار ثوابا من عند الله والله عنده حسن الثواب
    meaning: >-
      So their Lord answered them: “I do not let the work of any worker among you go to waste,
      whether male or female; you come from one another. As for those who emigrated, were driven
      from their homes, were harmed in My cause, and fought and were killed, I will surely wipe
      away their bad deeds, and I will surely bring them into gardens with rivers running beneath
      them, as a reward from Allah. And with Allah is the finest reward.”
  196:
    plain: لا يغرنك تقلب الذين كفروا في البلاد
    meaning: >-
      Do not let it deceive you that those who disbelieve come and go freely through the lands.
  197:
    plain: متاع قليل ثم مأواهم جهنم وبئس المهاد
    meaning: >-
      It is a little enjoyment; then their home is Hell, and what a wretched bed that is!
  198:
    plain: لكن الذين اتقوا ربهم لهم جنات تجري من تحتها الأنهار خالدين فيها نزلا من عند الله وما عند الله خير للأبرار
    meaning: >-
      But those who fear their Lord will have gardens with rivers running beneath them, where they
      will stay for ever, as a welcome from Allah. And what is with Allah is better for the
      righteous.
  199:
    plain: وإن من أهل الكتاب لمن يؤمن بالله وما أنزل إليكم وما أنزل إليهم خاشعين لله لا يشترون بآيات الله ثمنا قليلا أولئك لهم أجرهم عند ربهم إن الله سريع الحساب
    meaning: >-
      Among the People of the Book there are certainly some who believe in Allah, in what was sent
      down to you and in what was sent down to them. They are humble before Allah and do not trade
      Allah’s verses for a small price. These have their reward with their Lord. Truly Allah is
      swift in taking account.
  200:
    plain: يا أيها الذين آمنوا اصبروا وصابروا ورابطوا واتقوا الله لعلكم تفلحون
    meaning: >-
      O you who believe, be patient, outlast others in patience, hold your posts, and fear Allah,
      so that you may succeed.
