# The Arabic name of each collection that an entry may cite. A source is one of these keys,
# followed by a hadith number or a volume/page where it has one.
Abu Dawud: أبو داود
Ahmad: أحمد
al-Adab al-Mufrad: الأدب المفرد
al-Adhkar (Nawawi): الأذكار للنووي
Amal al-Yawm (Nasa'i): عمل اليوم والليلة للنسائي
Baghawi: البغوي
Bayhaqi: البيهقي
Bukhari: البخاري
Bukhari, heading before: البخاري، ترجمة الباب قبل الحديث
Daraqutni: الدارقطني
Darimi: الدارمي
Hakim: الحاكم
Ibn al-Sunni: ابن السني
Ibn Majah: ابن ماجه
Majma' al-Zawa'id: مجمع الزوائد
Malik: مالك
Muslim: مسلم
Nasa'i: النسائي
Tirmidhi: الترمذي
