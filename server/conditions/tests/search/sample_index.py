"""A small index for the search tests."""

from conditions.search.index import Document, SearchIndex

PHRASES_BY_ID = {
    "cough": ["Cough"],
    "barking-cough": ["Barking cough"],
    "diarrhea": ["Diarrhea", "watery stool"],
    "ear-pulling": ["Pulling at an ear"],
    "eating-dirt": ["Eating dirt"],
    "poor-appetite": ["Eating less"],
    "fever": ["Fever", "fever of 101", "low fever"],
    "high-fever": ["High fever", "fever of 103"],
    "very-high-fever": ["Fever above 104 °F"],
    "long-fever": ["Fever for 5 days or more"],
    "low-temperature": ["Low temperature", "temp of 96"],
    "no-tears": ["No tears when crying"],
    "watery-eyes": ["Watery eyes", "constant tears"],
    "pale-skin": ["Pale skin", "looks pale", "pallor"],
    "pale-stool": ["White or very pale poop", "gray poop", "chalky poop"],
    "blue-lips": ["Blue lips", "went blue"],
    "birthmark": ["Blue birthmark", "blue patch"],
    "low-oxygen": ["Low oxygen"],
    "stridor": ["Stridor", "stridor at rest", "stridor when calm"],
    "stridor-when-upset": ["Stridor when crying"],
    "clammy-skin": ["Cold and clammy"],
    "nosebleed": ["Nosebleed"],
    "heavy-bleeding": ["Heavy bleeding", "nosebleed for 30 minutes"],
    "hard-to-wake": ["Hard to wake"],
    "rash": ["Rash"],
    "sore-throat": ["Sore throat"],
    "tummy-pain": ["Tummy ache"],
    "vomiting": ["Vomiting"],
    "green-vomit": ["Green vomit"],
    "swallowed-coin": ["Swallowed a coin"],
    "swallowed-medicine": ["Swallowed medicine"],
}
DOCUMENTS = [
    Document(id=document_id, name=name, synonyms=synonyms, context=[], is_common=False)
    for document_id, (name, *synonyms) in PHRASES_BY_ID.items()
]
INDEX = SearchIndex(DOCUMENTS, other_valid_words=["rough"])
URGENT_IDS = {"blue-lips", "clammy-skin", "hard-to-wake", "stridor"}


def search_ids(text):
    return INDEX.search(text, allowed_ids=PHRASES_BY_ID.keys(), urgent_ids=URGENT_IDS)
